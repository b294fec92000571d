import { matchesSearch } from '@kennel/domain/text';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipRow } from '../chip-row.tsx';
import { Chip } from '../chip.tsx';
import { Column } from '../layout.tsx';
import { TextBox } from './text-box.tsx';
import type { TextFieldProps } from './text-field.tsx';

const MAX_SUGGESTION_COUNT = 10;

/** Free text, with chips for the suggestions that match what is typed. */
export function SuggestionField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output> & { suggestions: readonly string[] },
): ReactNode {
  const { control, name, suggestions, ...boxProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text: string = value ?? '';
  const matches = [...new Set(suggestions)]
    .filter((suggestion) => suggestion !== text && matchesSearch(suggestion, text))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="sm">
      <TextBox
        autoCorrect={false}
        {...boxProps}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      {matches.length > 0 && (
        <ChipRow scroll>
          {matches.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
