import type { WeatherCondition } from '@kennel/domain/weather';
import {
  mdiWeatherCloudy,
  mdiWeatherFog,
  mdiWeatherLightning,
  mdiWeatherPartlyCloudy,
  mdiWeatherPartlyRainy,
  mdiWeatherPouring,
  mdiWeatherRainy,
  mdiWeatherSnowy,
  mdiWeatherSnowyRainy,
  mdiWeatherSunny,
} from '@mdi/js';

export const WEATHER_ICONS: Record<WeatherCondition, string> = {
  clear: mdiWeatherSunny,
  partly_cloudy: mdiWeatherPartlyCloudy,
  overcast: mdiWeatherCloudy,
  fog: mdiWeatherFog,
  drizzle: mdiWeatherRainy,
  rain: mdiWeatherPouring,
  showers: mdiWeatherPartlyRainy,
  freezing_rain: mdiWeatherSnowyRainy,
  snow: mdiWeatherSnowy,
  thunderstorm: mdiWeatherLightning,
};
