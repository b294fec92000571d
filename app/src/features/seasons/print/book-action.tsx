import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import { mdiBookOpenPageVariantOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useApi } from '@/lib/session-context.ts';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { PrintSheet } from './print-sheet.tsx';

export function BookAction({ scope: { season, teamId } }: { scope: SeasonScope }): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  const route = useApi().seasons[':season'].book;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const param = { season: String(season) };
  return (
    <>
      <FloatingAction
        icon={mdiBookOpenPageVariantOutline}
        label={t('seasons.book')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PrintSheet
          kind="book"
          title={t('seasons.book')}
          fileName={`${t('seasons.book')} ${formatSeason(season)}`}
          getUrl={(query) => route.$url({ param, query: { ...query, teamId } })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
