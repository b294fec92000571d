import { mdiClockOutline, mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../chip-row.tsx';
import { Chip } from '../chip.tsx';
import { IconButton } from '../icon-button.tsx';
import { SheetChip } from '../sheet-chip.tsx';
import { Field, type FieldProps } from './field.tsx';
import { TimeGrid } from './time-grid.tsx';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** A time offered as a chip. */
  shortcut?: string;
}

/** Edits an optional wall-clock time as `HH:MM`. */
export function TimeField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { control, name, label, hint, shortcut } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const time: string | null = field.value ?? null;
  const otherTime = time === shortcut ? null : time;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow role="group" aria-label={label}>
        {shortcut !== undefined && (
          <Chip
            role="radio"
            label={shortcut}
            selected={time === shortcut}
            onPress={() => field.onChange(shortcut)}
          />
        )}
        <SheetChip
          title={label}
          value={otherTime ?? t(shortcut ? 'common.form.otherTime' : 'common.form.chooseTime')}
          icon={mdiClockOutline}
          selected={otherTime !== null}
        >
          <TimeGrid time={time} onChange={field.onChange} />
        </SheetChip>
        {time !== null && (
          <IconButton
            icon={mdiClose}
            label={t('common.form.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </ChipRow>
    </Field>
  );
}
