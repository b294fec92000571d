import { isTimeZone } from '@kennel/domain/calendar';
import type { OutingView } from '@kennel/domain/outings/views';
import type { Daylight } from '@kennel/domain/places/daylight';
import type { Weather } from '@kennel/domain/weather';
import { mdiWeatherSunsetDown, mdiWeatherSunsetUp } from '@mdi/js';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/device/device-context.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { WEATHER_ICONS } from './weather-icons.ts';

const SUN_EVENTS = [
  { name: 'sunrise', icon: mdiWeatherSunsetUp },
  { name: 'sunset', icon: mdiWeatherSunsetDown },
] as const;

function Conditions({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const condition = t(`outings.weather.conditions.${weather.condition}`);
  return (
    <Row fill gap="md">
      <Icon path={WEATHER_ICONS[weather.condition]} size={36} color="onInfoContainer" />
      <Column fill>
        <Text variant="heading">{`${formatNumber(weather.tempC)} °C`}</Text>
        <Text variant="caption">{`${condition} · ${formatNumber(weather.windKph, 0)}\u00a0km/h`}</Text>
        {weather.source !== 'open-meteo' && (
          <Text variant="small">{t(`outings.weather.sources.${weather.source}`)}</Text>
        )}
        {weather.approximate && <Text variant="small">{t('outings.weather.approximate')}</Text>}
      </Column>
    </Row>
  );
}

function SunTimes({ daylight, timeZone }: { daylight: Daylight; timeZone?: string }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const timeFormat = useMemo(
    () =>
      new Intl.DateTimeFormat(locale, {
        timeZone: timeZone && isTimeZone(timeZone) ? timeZone : undefined,
        hour: '2-digit',
        minute: '2-digit',
        hour12: false,
      }),
    [locale, timeZone],
  );
  return (
    <Column gap="xs">
      {SUN_EVENTS.map(({ name, icon }) => (
        <Row key={name}>
          <Icon
            path={icon}
            size={18}
            color="onSurfaceVariant"
            label={t(`outings.weather.${name}`)}
          />
          <Text variant="caption">
            {daylight[name] ? timeFormat.format(new Date(daylight[name])) : '–'}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function WeatherCard({ outing }: { outing: OutingView }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const { weather, daylight, timeZone, status } = outing;
  if (!weather && !daylight) return null;
  return (
    <Card aria-label={t('outings.weather.title')}>
      <Row gap="md">
        {weather ? (
          <Conditions weather={weather} />
        ) : (
          <Column fill>
            <Text variant="caption">
              {t(status === 'weatherPending' ? 'outings.weather.pending' : 'outings.weather.none')}
            </Text>
          </Column>
        )}
        {daylight && <SunTimes daylight={daylight} timeZone={timeZone} />}
      </Row>
      {/* The data's licence requires this link beside every display. */}
      {weather?.source === 'open-meteo' && (
        <Touchable
          role="link"
          onPress={() => void openUrl('https://open-meteo.com/')}
          style={styles.credit}
        >
          <Text variant="small" style={styles.creditText}>
            {t('outings.weather.sources.open-meteo')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  credit: {
    minHeight: TOUCH_TARGET,
    marginVertical: -spacing.md,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  creditText: { textDecorationLine: 'underline' },
});
