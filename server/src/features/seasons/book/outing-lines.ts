import { TZDate } from '@date-fns/tz';
import type { Language } from '@kennel/domain/language';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import type { OutingView } from '@kennel/domain/outings/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import type { Weather } from '@kennel/domain/weather';
import { WEATHER_LABELS } from '@kennel/domain/weather-labels';
import { lightFormat } from 'date-fns/lightFormat';
import { formatDay, joinDetails, joinLabelledValues } from '../pdf/format.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';

/** "Thursday 7 January · 08:30 – 13:00 · Training" */
export function formatCircumstances(language: Language, outing: OutingView): string {
  return joinDetails([
    capitalizeFirstLetter(formatDay(language, outing.date, 'weekday')),
    OUTING_TEXTS[language].formatTimes(outing),
    outing.commune !== outing.placeName && outing.commune,
    OUTING_TEXTS[language].formatKind(outing),
    outing.teamName,
    !outing.isAuthor && `${PRINT_PHRASES[language].by} ${outing.author.displayName}`,
  ]);
}

function formatWeather(language: Language, { tempC, condition, windKph, source }: Weather): string {
  const { formatNumber } = NUMBER_FORMATS[language];
  const { conditions, sources } = WEATHER_LABELS[language];
  const text = `${conditions[condition]}, ${formatNumber(tempC)}\u00a0°C, ${formatNumber(windKph, 0)}\u00a0km/h`;
  return source === 'manual' ? text : `${text} (${sources[source]})`;
}

/** "Overcast, 4 °C, 12 km/h · Sunrise 08:17 · Sunset 17:23" */
export function formatWeatherAndDaylight(language: Language, outing: OutingView): string {
  const { weather, daylight, timeZone } = outing;
  const sunTimes = (['sunrise', 'sunset'] as const).map((event) => {
    const instant = daylight?.[event];
    const time = instant && lightFormat(new TZDate(instant, timeZone), 'HH:mm');
    return time && `${WEATHER_LABELS[language][event]}\u00a0${time}`;
  });
  return joinDetails([weather && formatWeather(language, weather), ...sunTimes]);
}

/** "Animals started: 3 · Bag: 1 wild boar · Best dog: Tambour" */
export function formatOutcome(language: Language, outing: OutingView): string {
  const labels = OUTING_LABELS[language];
  const { formatBag, getDogLabel } = OUTING_TEXTS[language];
  const bestDog = outing.dogs.find(({ isBest }) => isBest);
  return joinLabelledValues(language, [
    [labels.fields.animalsStarted, outing.animalsStarted],
    [labels.fields.bag, formatBag(outing.bag ?? [])],
    [labels.bestDog, bestDog && getDogLabel(bestDog)],
  ]);
}
