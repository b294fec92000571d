import { getDistanceKm } from '@kennel/domain/places/distance';
import type { Coordinates } from '@kennel/domain/places/views';
import type { WeatherCondition } from '@kennel/domain/weather';
import type { WeatherSource } from '../src/ports.ts';
import { type Station, STATIONS } from './climate-normals.ts';

function findNearestStation(point: Coordinates): Station {
  return STATIONS.reduce((nearest, station) =>
    getDistanceKm(point, station) < getDistanceKm(point, nearest) ? station : nearest,
  );
}

function getTypicalCondition(rainDaysPerMonth: number): WeatherCondition {
  if (rainDaysPerMonth <= 5) return 'clear';
  return rainDaysPerMonth <= 9 ? 'partly_cloudy' : 'overcast';
}

/** Returns the monthly normals of the nearest station, without any network. */
export const climateTable: WeatherSource = {
  async getWeather(query) {
    const station = findNearestStation(query);
    const monthIndex = new Date((query.from.getTime() + query.to.getTime()) / 2).getUTCMonth();
    return {
      tempC: station.tempC[monthIndex] ?? 0,
      windKph: station.windKph[monthIndex] ?? 0,
      condition: getTypicalCondition(station.rainDays[monthIndex] ?? 0),
      source: 'climate',
    };
  },
};
