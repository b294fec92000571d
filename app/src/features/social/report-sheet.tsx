import { REPORT_REASONS, reportInputSchema } from '@kennel/domain/social/schemas';
import type { ReportInput, ReportTarget } from '@kennel/domain/social/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useReportMutation } from './reaction-queries.ts';

interface Props extends ReportTarget {
  onClose: () => void;
}

export function ReportSheet({ subject, subjectId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const mutation = useReportMutation();
  const form = useSchemaForm(reportInputSchema, { subject, subjectId, details: '' });

  async function sendReport(report: ReportInput): Promise<void> {
    await mutation.mutateAsync(report);
    showToast(t('social.report.sent'));
  }

  return (
    <FormSheet
      title={t(`social.report.titles.${subject}`)}
      form={form}
      submitLabel={t('social.report.send')}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('social.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`social.report.reasons.${value}`),
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="details"
        label={t('social.report.details')}
        hint={t('social.report.hint')}
      />
    </FormSheet>
  );
}
