import type { Coordinates } from '@kennel/domain/places/views';
import {
  type GazetteerEntry,
  writeGazetteerFile,
} from '../../adapters/gazetteer/gazetteer-file.ts';
import { estimatePosition, findSettlement } from './locate.ts';
import { currentCommunes, departments, type OfficialCommune, officialCommunes } from './sources.ts';

const communesByCode = new Map(currentCommunes.map((commune) => [commune.code, commune]));
const departmentNames = new Map(departments.map(({ code, nom }) => [code, nom]));

function findParent(commune: OfficialCommune): OfficialCommune | undefined {
  return communesByCode.get(commune.chefLieu ?? '');
}

function findPosition(commune: OfficialCommune): Coordinates | undefined {
  const parent = findParent(commune);
  return findSettlement(commune) ?? (parent ? findPosition(parent) : estimatePosition(commune));
}

function roundDegrees(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Number(degrees.toFixed(4));
}

function toEntry(commune: OfficialCommune): GazetteerEntry {
  const parent = findParent(commune);
  const position = findPosition(commune);
  return {
    inseeCode: (parent ?? commune).code,
    name: commune.nom,
    parentName: parent?.nom ?? null,
    department: commune.departement,
    departmentName: departmentNames.get(commune.departement) ?? commune.departement,
    postcodes: commune.codesPostaux ?? [],
    population: commune.population ?? 0,
    lat: roundDegrees(position?.lat),
    lon: roundDegrees(position?.lon),
    approximate: !findSettlement(commune),
  };
}

// A village that gave its name to the merged commune would be listed twice.
const mergedVillages = officialCommunes.filter(
  (village) => village.chefLieu && village.nom !== findParent(village)?.nom,
);

await writeGazetteerFile([...currentCommunes, ...mergedVillages].map(toEntry));
console.log(
  `Wrote ${currentCommunes.length} communes and ${mergedVillages.length} merged villages.`,
);
