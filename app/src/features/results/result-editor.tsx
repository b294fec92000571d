import { RESULT_KINDS, resultInputSchema } from '@kennel/domain/results/schemas';
import type { ResultView } from '@kennel/domain/results/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogQuery } from '@/features/dogs/queries.ts';
import { useToday } from '@/lib/use-today.ts';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { DateField } from '@/ui/form/date-field.tsx';
import { DecimalField } from '@/ui/form/decimal-field.tsx';
import { FieldRow } from '@/ui/form/field-row.tsx';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { SuggestionField } from '@/ui/form/suggestion-field.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { PrivateNote } from '@/ui/private-note.tsx';
import { type ResultParams, useDeleteResultMutation, useSaveResultMutation } from './queries.ts';
import { SameEventRow } from './same-event-row.tsx';

// Judges award these in French, whatever the language of the app.
const GRADES = ['Excellent', 'Très bon', 'Bon'];

const BLANK_FIELDS = { event: '', points: null, placing: null, grade: '', judgeNotes: '' };

interface Props {
  params: ResultParams;
  /** Omitted for a new result. */
  result?: ResultView;
}

export function ResultEditor({ params, result }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dog = useDogQuery(params.id).data;
  const saveMutation = useSaveResultMutation(params);
  const deleteMutation = useDeleteResultMutation(params);
  const form = useSchemaForm(
    resultInputSchema,
    result ?? { ...BLANK_FIELDS, kind: 'hunt_trial', date: today },
  );
  const { control } = form;

  function copyEvent(source: ResultView): void {
    for (const name of ['kind', 'date', 'event'] as const) {
      form.setValue(name, source[name], { shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={t(result ? 'results.editTitle' : 'results.newTitle')}
      subtitle={dog?.name}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      deletion={result && { title: t('results.deleteTitle'), onDelete: deleteMutation.mutateAsync }}
    >
      {!result && <SameEventRow dogId={params.id} onPress={copyEvent} />}
      <ChoiceField
        control={control}
        name="kind"
        label={t('results.fields.kind')}
        options={RESULT_KINDS.map((kind) => ({ value: kind, label: t(`results.kinds.${kind}`) }))}
      />
      <DateField control={control} name="date" label={t('results.fields.date')} maxDay={today} />
      <TextField control={control} name="event" label={t('results.fields.event')} />
      <FieldRow>
        {(['points', 'placing'] as const).map((name) => (
          <DecimalField
            key={name}
            control={control}
            name={name}
            label={t(`results.fields.${name}`)}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
      <SuggestionField
        control={control}
        name="grade"
        label={t('results.fields.grade')}
        suggestions={GRADES}
      />
      <TextField
        multiline
        control={control}
        name="judgeNotes"
        label={t('results.fields.judgeNotes')}
      />
      <PrivateNote message={t('results.privateNote')} />
    </FormScreen>
  );
}
