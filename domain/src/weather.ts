export const WEATHER_CONDITIONS = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'freezing_rain',
  'snow',
  'thunderstorm',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

export interface Weather {
  tempC: number;
  condition: WeatherCondition;
  windKph: number;
  /** `climate` is labelled as a seasonal average; `open-meteo` must be shown with its credit. */
  source: 'climate' | 'open-meteo' | 'manual';
  /** Set when it was fetched for a position that is only an estimate of the commune's. */
  approximate?: true;
}
