import { getFieldLabel, type ImportField } from '@kennel/domain/transfer/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language.ts';
import { Banner } from '@/ui/banner.tsx';

interface Props {
  missingField: ImportField | undefined;
  invalidCount: number;
  newCount: number;
}

/** Says why the file cannot be imported, if it cannot. */
export function PreviewStatus({ missingField, invalidCount, newCount }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (missingField) {
    const field = getFieldLabel(missingField, language);
    return (
      <Banner
        tone="danger"
        title={t('transfer.preview.missingColumnTitle', { field })}
        message={t('transfer.preview.missingColumn')}
      />
    );
  }
  if (invalidCount > 0) {
    return (
      <Banner
        tone="danger"
        title={t('transfer.preview.errorsTitle', { count: invalidCount })}
        message={t('transfer.preview.errors')}
      />
    );
  }
  return newCount === 0 && <Banner message={t('transfer.preview.nothingNew')} />;
}
