import { toSearchKey } from '@kennel/domain/places/search-key';
import type { Coordinates } from '@kennel/domain/places/views';
import { compact, groupBy, sumBy, uniqBy } from 'es-toolkit';
import {
  currentCommunes,
  intercommunalities,
  type OfficialCommune,
  readFrenchSettlements,
} from './sources.ts';

// Sorted by population so that the largest settlement wins each map key.
const settlements = readFrenchSettlements().sort((a, b) => a.population - b.population);
const settlementsByCode = new Map(
  settlements.map((settlement) => [settlement.inseeCode, settlement]),
);
const settlementsByName = new Map(
  settlements.map((settlement) => [getNameKey(settlement.department, settlement.name), settlement]),
);
const intercommunalityCodes = new Map(
  intercommunalities.flatMap(({ code, membres }) =>
    membres.map((member) => [member.code, code] as const),
  ),
);

function getNameKey(department: string, name: string): string {
  return `${department} ${toSearchKey(name)}`;
}

/** Finds the GeoNames settlement that is the commune's main town. */
export function findSettlement(commune: OfficialCommune): Coordinates | undefined {
  const codes = [commune.code, commune.chefLieu, ...(commune.anciensCodes ?? [])];
  const namesake = settlementsByName.get(getNameKey(commune.departement, commune.nom));
  if (namesake && (namesake.inseeCode === '' || codes.includes(namesake.inseeCode)))
    return namesake;
  return (
    settlementsByCode.get(commune.code) ?? (commune.departement.length === 3 ? namesake : undefined)
  );
}

/** The more divisions two communes share, the closer they are likely to be. */
function getProximityWeight(a: OfficialCommune, b: OfficialCommune): number {
  const sharesPostcode = a.codesPostaux?.some((postcode) => b.codesPostaux?.includes(postcode));
  const intercommunality = intercommunalityCodes.get(a.code);
  const sharesIntercommunality =
    intercommunality !== undefined && intercommunality === intercommunalityCodes.get(b.code);
  return (
    (sharesPostcode ? 100 : 1) *
    (sharesIntercommunality ? 5 : 1) *
    (a.arrondissement === b.arrondissement ? 5 : 1)
  );
}

function listDivisions(commune: OfficialCommune): string[] {
  return compact([...(commune.codesPostaux ?? []), intercommunalityCodes.get(commune.code)]);
}

const neighboursByDivision = groupBy(
  currentCommunes.flatMap((commune) => {
    const position = findSettlement(commune);
    return position
      ? listDivisions(commune).map((division) => ({ division, commune, position }))
      : [];
  }),
  ({ division }) => division,
);

/** Returns the weighted mean of the located communes that share a postcode or an EPCI. */
export function estimatePosition(commune: OfficialCommune): Coordinates | undefined {
  const candidates = listDivisions(commune).flatMap(
    (division) => neighboursByDivision[division] ?? [],
  );
  const neighbours = uniqBy(candidates, (candidate) => candidate.commune).map((neighbour) => ({
    ...neighbour.position,
    weight: getProximityWeight(commune, neighbour.commune),
  }));
  if (neighbours.length === 0) return undefined;
  const totalWeight = sumBy(neighbours, ({ weight }) => weight);
  return {
    lat: sumBy(neighbours, ({ lat, weight }) => lat * weight) / totalWeight,
    lon: sumBy(neighbours, ({ lon, weight }) => lon * weight) / totalWeight,
  };
}
