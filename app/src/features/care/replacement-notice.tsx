import { findReplacedReminders } from '@kennel/domain/care/replacement';
import { mdiSwapHorizontal } from '@mdi/js';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { Banner } from '@/ui/banner.tsx';
import type { CareForm } from './care-form.ts';
import { useRemindersQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';

const MAX_LISTED_REMINDERS = 3;

/** Says which open reminders saving the form would replace, and for which dogs. */
export function ReplacementNotice({
  form,
  savedId,
}: {
  form: CareForm;
  savedId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { describeTargets } = useCareText();
  const reminders = useRemindersQuery().data ?? [];
  const [type, doneOn, dogIds, product, repeatedEntryId] = useWatch({
    control: form.control,
    name: ['type', 'doneOn', 'dogIds', 'product', 'repeatedEntryId'],
  });
  // On one day the entry created last wins, and an edit does not make an entry newer.
  const candidates = savedId
    ? reminders.filter((entry) => entry.id !== savedId && entry.doneOn !== doneOn)
    : reminders;
  const replaced = findReplacedReminders(candidates, {
    type,
    doneOn,
    dogIds,
    product,
    repeatedEntryId,
  });
  if (replaced.length === 0) return null;

  const selectedIds = new Set(dogIds);
  const lines = replaced.slice(0, MAX_LISTED_REMINDERS).map(({ reminder }) => {
    const replacedIds = reminder.dogIds?.filter((id) => selectedIds.has(id)) ?? null;
    return `${formatDay(reminder.dueOn)} · ${describeTargets(replacedIds)}`;
  });
  if (replaced.length > lines.length) lines.push('…');
  return (
    <Banner
      icon={mdiSwapHorizontal}
      title={t('care.editor.replaces', { count: replaced.length })}
      message={lines.join('\n')}
    />
  );
}
