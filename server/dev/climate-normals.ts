import type { Coordinates } from '@kennel/domain/places/views';

/** Each array runs from January to December. */
export interface Station extends Coordinates {
  name: string;
  tempC: number[];
  windKph: number[];
  rainDays: number[];
}

/** Monthly normals for 1991–2020, rounded. Source: Météo-France. */
export const STATIONS: Station[] = [
  {
    name: 'Ajaccio',
    lat: 41.92,
    lon: 8.79,
    tempC: [9, 9, 11, 13, 17, 21, 23, 24, 21, 18, 14, 10],
    windKph: [11, 12, 12, 12, 12, 12, 13, 13, 12, 11, 12, 12],
    rainDays: [7, 7, 6, 7, 5, 3, 1, 1, 5, 7, 9, 9],
  },
  {
    name: 'Bordeaux',
    lat: 44.83,
    lon: -0.69,
    tempC: [7, 8, 11, 13, 17, 20, 22, 22, 19, 15, 10, 8],
    windKph: [13, 13, 14, 13, 13, 12, 11, 10, 10, 11, 12, 12],
    rainDays: [12, 10, 11, 11, 10, 8, 7, 7, 9, 11, 13, 13],
  },
  {
    name: 'Bourges',
    lat: 47.06,
    lon: 2.36,
    tempC: [4, 5, 8, 11, 15, 18, 20, 20, 17, 13, 8, 5],
    windKph: [14, 13, 13, 12, 12, 11, 11, 10, 10, 12, 12, 14],
    rainDays: [12, 10, 10, 10, 11, 8, 8, 8, 8, 10, 12, 12],
  },
  {
    name: 'Clermont-Ferrand',
    lat: 45.79,
    lon: 3.15,
    tempC: [4, 5, 8, 11, 15, 18, 21, 21, 17, 13, 8, 5],
    windKph: [11, 12, 12, 12, 10, 9, 8, 8, 8, 10, 10, 11],
    rainDays: [6, 5, 6, 8, 9, 8, 7, 8, 7, 8, 8, 6],
  },
  {
    name: 'Dijon',
    lat: 47.27,
    lon: 5.09,
    tempC: [3, 4, 8, 11, 15, 18, 21, 20, 16, 12, 6, 3],
    windKph: [13, 13, 14, 13, 12, 11, 11, 10, 11, 11, 11, 13],
    rainDays: [11, 8, 9, 9, 10, 9, 8, 8, 8, 10, 11, 11],
  },
  {
    name: 'Embrun',
    lat: 44.57,
    lon: 6.51,
    tempC: [2, 3, 7, 10, 14, 18, 21, 20, 16, 12, 6, 3],
    windKph: [10, 10, 11, 11, 10, 10, 10, 10, 9, 9, 10, 10],
    rainDays: [6, 5, 6, 8, 9, 8, 6, 7, 7, 8, 8, 7],
  },
  {
    name: 'Lille',
    lat: 50.57,
    lon: 3.1,
    tempC: [4, 5, 8, 10, 14, 17, 19, 19, 16, 12, 8, 5],
    windKph: [18, 18, 17, 15, 15, 14, 14, 13, 13, 15, 15, 17],
    rainDays: [11, 11, 10, 9, 10, 10, 10, 10, 10, 11, 13, 12],
  },
  {
    name: 'Montélimar',
    lat: 44.58,
    lon: 4.73,
    tempC: [6, 7, 10, 13, 17, 21, 24, 24, 19, 15, 10, 6],
    windKph: [14, 14, 14, 14, 13, 13, 13, 13, 12, 12, 13, 14],
    rainDays: [7, 5, 6, 8, 7, 6, 5, 5, 6, 8, 8, 7],
  },
  {
    name: 'Montpellier',
    lat: 43.58,
    lon: 3.96,
    tempC: [8, 8, 11, 14, 18, 22, 24, 24, 20, 16, 12, 8],
    windKph: [14, 15, 16, 17, 16, 15, 15, 14, 14, 15, 15, 14],
    rainDays: [6, 4, 5, 6, 5, 4, 2, 3, 4, 6, 7, 6],
  },
  {
    name: 'Orly',
    lat: 48.72,
    lon: 2.4,
    tempC: [5, 5, 8, 11, 15, 18, 20, 20, 16, 13, 8, 5],
    windKph: [15, 15, 15, 14, 14, 14, 13, 12, 12, 13, 13, 15],
    rainDays: [10, 9, 9, 9, 10, 8, 7, 8, 8, 9, 10, 12],
  },
  {
    name: 'Rennes',
    lat: 48.07,
    lon: -1.73,
    tempC: [6, 7, 9, 11, 14, 17, 19, 19, 17, 13, 9, 7],
    windKph: [14, 14, 14, 13, 13, 12, 12, 12, 12, 12, 12, 14],
    rainDays: [12, 10, 9, 10, 9, 7, 7, 7, 8, 11, 12, 12],
  },
  {
    name: 'Strasbourg',
    lat: 48.55,
    lon: 7.64,
    tempC: [2, 4, 7, 11, 16, 19, 21, 20, 16, 12, 6, 3],
    windKph: [12, 12, 12, 11, 10, 10, 10, 9, 9, 9, 9, 11],
    rainDays: [9, 8, 8, 9, 11, 10, 10, 10, 8, 10, 9, 10],
  },
  {
    name: 'Toulouse',
    lat: 43.62,
    lon: 1.38,
    tempC: [6, 7, 10, 13, 16, 20, 23, 23, 19, 15, 10, 7],
    windKph: [13, 14, 15, 15, 15, 14, 13, 13, 13, 13, 13, 13],
    rainDays: [9, 8, 8, 9, 10, 7, 6, 6, 7, 8, 10, 9],
  },
];
