import { careInputSchema, type CareInput } from '@kennel/domain/care/schemas';
import type { CareEntryView } from '@kennel/domain/care/views';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { usePushPermission } from '@/features/notifications/use-push-permission.ts';
import { useRecordId } from '@/lib/use-record-id.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useGoBack } from '@/ui/use-go-back.ts';
import { DateFields } from './date-fields.tsx';
import { DetailFields } from './detail-fields.tsx';
import { useDeleteCareMutation, useSaveCareMutation } from './queries.ts';
import { ReplacementNotice } from './replacement-notice.tsx';
import { DogsField, TypeFields } from './subject-fields.tsx';

interface Props {
  title: string;
  /** The entry to edit; without it, the form creates one. */
  savedEntry?: CareEntryView;
  initialValues: CareInput;
}

export function CareEditor({ title, savedEntry, initialValues }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const { requestPermission } = usePushPermission();
  const entryId = useRecordId(savedEntry?.id);
  const saveMutation = useSaveCareMutation(entryId);
  const deleteMutation = useDeleteCareMutation(entryId);
  const form = useSchemaForm(careInputSchema, initialValues);
  const dogCount = initialValues.dogIds?.length ?? 0;

  function closeEditor(entry: CareEntryView): void {
    showToast(t('common.saved'));
    goBack();
    if (entry.reminder) void requestPermission();
  }

  const deletion = {
    title:
      dogCount > 1 ? t('care.editor.deleteJointTitle', { dogCount }) : t('care.editor.deleteTitle'),
    message: t('care.editor.deleteMessage'),
    onDelete: deleteMutation.mutateAsync,
  };

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onSaved={closeEditor}
      deletion={savedEntry && deletion}
    >
      {!initialValues.repeatedEntryId && <TypeFields form={form} />}
      <DogsField form={form} />
      <DateFields form={form} savedEntry={savedEntry} />
      <ReplacementNotice form={form} savedId={savedEntry?.id} />
      <DetailFields form={form} />
    </FormScreen>
  );
}
