const en = {
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  sources: {
    climate: 'Seasonal average',
    manual: 'Entered by hand',
    'open-meteo': 'Weather data by Open-Meteo.com',
  },
  conditions: {
    clear: 'Clear',
    partly_cloudy: 'Partly cloudy',
    overcast: 'Overcast',
    fog: 'Fog',
    drizzle: 'Drizzle',
    rain: 'Rain',
    showers: 'Showers',
    freezing_rain: 'Freezing rain',
    snow: 'Snow',
    thunderstorm: 'Thunderstorm',
  },
};

const fr: typeof en = {
  sunrise: 'Lever du soleil',
  sunset: 'Coucher du soleil',
  sources: {
    climate: 'Moyenne de saison',
    manual: 'Saisie à la main',
    'open-meteo': 'Données météo : Open-Meteo.com',
  },
  conditions: {
    clear: 'Dégagé',
    partly_cloudy: 'Éclaircies',
    overcast: 'Couvert',
    fog: 'Brouillard',
    drizzle: 'Bruine',
    rain: 'Pluie',
    showers: 'Averses',
    freezing_rain: 'Pluie verglaçante',
    snow: 'Neige',
    thunderstorm: 'Orage',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const WEATHER_LABELS = { en, fr };
