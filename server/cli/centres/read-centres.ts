import { getDistanceKm } from '@kennel/domain/places/distance';
import type { Coordinates } from '@kennel/domain/places/views';
import { isFilled, type SheetRow } from '@kennel/domain/transfer/sheet';
import { isEqual } from 'es-toolkit';
import { CommandError } from '../command.ts';
import { findTable, type Table } from './columns.ts';

// The centres of the largest communes, in French Guiana, are about 130 km from their main town.
const MAX_SHIFT_KM = 200;
const MAX_LISTED_PROBLEMS = 50;

export interface Commune {
  name: string;
  lat: number | null;
  lon: number | null;
}

export interface Centre extends Coordinates {
  code: string;
}

function parseDegrees(cell: string, columnName: string, limit: number): number {
  // Not `parseDecimal`: some tools write a longitude near zero with an exponent.
  const degrees = Number(cell.replace(',', '.'));
  if (isFilled(cell) && Math.abs(degrees) <= limit) return degrees;
  throw new CommandError(
    `the ${columnName} ${JSON.stringify(cell)} is not in decimal degrees from -${limit} to ${limit}.`,
  );
}

function requireNearby(centre: Coordinates, { name, lat, lon }: Commune): void {
  if (lat === null || lon === null || getDistanceKm(centre, { lat, lon }) <= MAX_SHIFT_KM) return;
  throw new CommandError(
    `the point is over ${MAX_SHIFT_KM} km from ${name}. Check the order and the signs of the coordinates.`,
  );
}

function parseCentre(
  cells: string[],
  { columnIndexes, columnCount }: Table,
  communesByCode: Map<string, Commune>,
): Centre {
  if (cells.length > columnCount) {
    throw new CommandError(`expected ${columnCount} columns, found ${cells.length}.`);
  }
  const codeCell = cells[columnIndexes.code] ?? '';
  // A spreadsheet reads 01001 as the number 1001.
  const code = codeCell.trim().toUpperCase().padStart(5, '0');
  const commune = communesByCode.get(code);
  if (!commune)
    throw new CommandError(`no commune has the INSEE code ${JSON.stringify(codeCell)}.`);

  const lat = parseDegrees(cells[columnIndexes.latitude] ?? '', 'latitude', 90);
  const lon = parseDegrees(cells[columnIndexes.longitude] ?? '', 'longitude', 180);
  requireNearby({ lat, lon }, commune);
  return { code, lat, lon };
}

/** Returns one centre per commune of `rows`, or throws an error that names the invalid lines. */
export function readCentres(rows: SheetRow[], communesByCode: Map<string, Commune>): Centre[] {
  const table = findTable(rows);
  const centresByCode = new Map<string, Centre>();
  const problems: string[] = [];
  for (const { line, cells } of table.dataRows) {
    try {
      const centre = parseCentre(cells, table, communesByCode);
      if (!isEqual(centresByCode.get(centre.code) ?? centre, centre)) {
        throw new CommandError(`an earlier line gives ${centre.code} another centre.`);
      }
      centresByCode.set(centre.code, centre);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      problems.push(`Line ${line}: ${error.message}`);
    }
  }
  if (problems.length === 0 && centresByCode.size > 0) return [...centresByCode.values()];

  const summary = [
    `Nothing was loaded. Valid centres: ${centresByCode.size}. Invalid lines: ${problems.length}.`,
    'Expected the headings "insee", "latitude" and "longitude", or only those columns in that order.',
  ];
  throw new CommandError([...problems.slice(0, MAX_LISTED_PROBLEMS), ...summary].join('\n'));
}
