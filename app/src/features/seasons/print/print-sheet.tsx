import { LANGUAGE_NAMES, LANGUAGES } from '@kennel/domain/language';
import type { PrintQuery } from '@kennel/domain/seasons/schemas';
import { mdiFilePdfBox } from '@mdi/js';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { useLanguage } from '@/i18n/use-language.ts';
import { useSaveFileMutation } from '@/lib/use-save-file-mutation.ts';
import { Banner } from '@/ui/banner.tsx';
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

/** Mount it only while open: unmounting clears the private fields and cancels the download. */
export function PrintSheet({ kind, title, fileName, getUrl, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveFileMutation({ showsOwnError: true });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const [query, setQuery] = useState<PrintQuery>({ language: useLanguage() });
  const pack = usePackQuery().data ?? [];
  const privateFields = [
    { name: 'chip', label: t('dogs.fields.chip'), hint: null },
    { name: 'tattoo', label: t('dogs.fields.tattoo'), hint: null },
    {
      name: 'privateNotes',
      label: t('outings.fields.privateNotes'),
      hint: t(`seasons.print.notesHints.${kind}`),
    },
  ] as const;
  const offeredFields = privateFields.filter(
    ({ name }) => name === 'privateNotes' || pack.some((dog) => dog.isOwn && dog[name]),
  );

  function savePdf(): void {
    const file = { url: getUrl(query), fileName: `${fileName}.pdf`, mimeType: 'application/pdf' };
    controllerRef.current = new AbortController();
    saveMutation.mutate({ ...file, signal: controllerRef.current.signal }, { onSuccess: onClose });
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {saveMutation.error && (
            <Banner tone="danger" message={getErrorMessage(saveMutation.error)} />
          )}
          <Button
            variant="main"
            icon={mdiFilePdfBox}
            label={t('seasons.print.create')}
            loading={saveMutation.isPending}
            onPress={savePdf}
          />
        </>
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
        {offeredFields.map(({ name, label, hint }) => (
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
