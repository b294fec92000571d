import { LANGUAGE_NAMES, LANGUAGES } from '@kennel/domain/language';
import type { PrintQuery } from '@kennel/domain/seasons/schemas';
import { mdiFilePdfBox } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language.ts';
import { useSaveFileMutation } from '@/lib/use-save-file-mutation.ts';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { CheckRow } from '@/ui/check-row.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { PrivateNote } from '@/ui/private-note.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Text } from '@/ui/text.tsx';

interface Props {
  kind: 'book' | 'sheet';
  title: string;
  /** Without its extension. */
  fileName: string;
  getUrl: (query: PrintQuery) => URL;
  onClose: () => void;
}

/** Mount it only while it is open, so that every private field starts deselected. */
export function PrintSheet({ kind, title, fileName, getUrl, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveFileMutation();
  const [query, setQuery] = useState<PrintQuery>({ language: useLanguage() });
  const privateFields = [
    { name: 'chip', label: t('dogs.fields.chip'), hint: null },
    { name: 'tattoo', label: t('dogs.fields.tattoo'), hint: null },
    {
      name: 'privateNotes',
      label: t('outings.fields.privateNotes'),
      hint: t(`seasons.print.notesHints.${kind}`),
    },
  ] as const;

  function savePdf(): void {
    const file = { url: getUrl(query), fileName: `${fileName}.pdf`, mimeType: 'application/pdf' };
    saveMutation.mutate(file, { onSuccess: onClose });
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="main"
          icon={mdiFilePdfBox}
          label={t('seasons.print.create')}
          loading={saveMutation.isPending}
          onPress={savePdf}
        />
      }
    >
      <Text>{t(`seasons.print.hints.${kind}`)}</Text>
      {kind === 'book' && <PrivateNote message={t('seasons.print.placeWarning')} />}
      <ChipGroup
        label={t('seasons.print.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={query.language}
        onChange={(language) => setQuery({ ...query, language })}
      />
      <Text variant="label">{t('seasons.print.privateFields')}</Text>
      <RowGroup>
        {privateFields.map(({ name, label, hint }) => (
          <CheckRow
            key={name}
            title={label}
            subtitle={hint}
            checked={query[name] === 'true'}
            onPress={() => setQuery({ ...query, [name]: query[name] ? undefined : 'true' })}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
