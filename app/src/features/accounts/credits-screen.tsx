import { mdiOpenInNew } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { Header } from '@/ui/header.tsx';
import { Icon } from '@/ui/icon.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';

const CREDITS = [
  { use: 'weather', source: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
  { use: 'climate', source: 'Météo-France', url: 'https://meteo.data.gouv.fr/' },
  {
    use: 'communes',
    source: 'INSEE, La Poste, Etalab',
    url: 'https://www.npmjs.com/package/@etalab/decoupage-administratif',
  },
  { use: 'coordinates', source: 'GeoNames', url: 'https://www.geonames.org/' },
  { use: 'font', source: 'Bitter', url: 'https://fonts.google.com/specimen/Bitter' },
  {
    use: 'pdfFont',
    source: 'Source Sans 3',
    url: 'https://fonts.google.com/specimen/Source+Sans+3',
  },
  {
    use: 'pdfEmoji',
    source: 'Noto Emoji',
    url: 'https://fonts.google.com/noto/specimen/Noto+Emoji',
  },
  { use: 'icons', source: 'Material Design Icons', url: 'https://pictogrammers.com/' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return (
    <Screen header={<Header title={t('accounts.credits.title')} />}>
      <ScrollBody>
        <RowGroup>
          {CREDITS.map(({ use, source, url }) => (
            <ListRow
              key={use}
              role="link"
              title={source}
              subtitle={t(`accounts.credits.${use}`)}
              trailing={<Icon path={mdiOpenInNew} size={20} color="outline" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
