import { WORKBOOK_MIME_TYPE } from '@kennel/domain/transfer/mime-types';
import { mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/lib/session-context.ts';
import { useSaveFileMutation } from '@/lib/use-save-file-mutation.ts';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Text } from '@/ui/text.tsx';
import { PreviewScreen } from './preview-screen.tsx';
import { type ImportFile, usePickFileMutation } from './queries.ts';

function TemplateCard(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const saveFileMutation = useSaveFileMutation();

  function saveTemplate(): void {
    saveFileMutation.mutate({
      url: api.imports.dogs.template.$url(),
      fileName: t('transfer.import.templateFileName'),
      mimeType: WORKBOOK_MIME_TYPE,
    });
  }

  return (
    <Card>
      <Text variant="strong">{t('transfer.import.columnsTitle')}</Text>
      <Text variant="caption">{t('transfer.import.columnsHint')}</Text>
      <Button
        variant="tonal"
        icon={mdiTrayArrowDown}
        label={t('transfer.import.template')}
        loading={saveFileMutation.isPending}
        onPress={saveTemplate}
      />
    </Card>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<ImportFile>();
  const { mutate: pickFile } = usePickFileMutation(setFile);

  if (file) return <PreviewScreen key={file.id} file={file} onPickFile={() => pickFile()} />;
  return (
    <Screen
      header={<Header title={t('transfer.import.title')} />}
      footer={
        <Button variant="main" label={t('transfer.import.chooseFile')} onPress={() => pickFile()} />
      }
    >
      <ScrollBody>
        <EmptyState
          icon={mdiFileTableOutline}
          title={t('transfer.import.introTitle')}
          message={t('transfer.import.intro')}
        />
        <TemplateCard />
      </ScrollBody>
    </Screen>
  );
}
