import { createContext, use, useEffect, useMemo, useState } from 'react';
import type { Dispatch, ReactNode, RefObject, SetStateAction } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import { submitForm, type SchemaForm } from './use-schema-form.ts';

type InputRef = RefObject<TextInput | null>;

interface InputSequence {
  /** The form's text inputs, in the order in which they are rendered. */
  inputRefs: InputRef[];
  setInputRefs: Dispatch<SetStateAction<InputRef[]>>;
  requestSubmit: () => void;
}

const InputSequenceContext = createContext<InputSequence | null>(null);

interface Props<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  onSubmit: (values: Output) => unknown;
  children: ReactNode;
}

/** Makes the return key of each text input inside focus the next one, and that of the last submit. */
export function ReturnKeyProvider<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { form, onSubmit, children } = props;
  const { isSubmitting } = useFormState({ control: form.control });
  const [inputRefs, setInputRefs] = useState<InputRef[]>([]);
  const sequence = useMemo<InputSequence>(
    () => ({
      inputRefs,
      setInputRefs,
      requestSubmit: () => {
        if (!isSubmitting) void submitForm(form, onSubmit);
      },
    }),
    [inputRefs, isSubmitting, form, onSubmit],
  );
  return <InputSequenceContext value={sequence}>{children}</InputSequenceContext>;
}

type ReturnKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** Adds the input to the enclosing `ReturnKeyProvider`, if there is one. */
export function useReturnKey(inputRef: InputRef): ReturnKeyProps {
  const sequence = use(InputSequenceContext);
  const setInputRefs = sequence?.setInputRefs;
  const inputCount = sequence?.inputRefs.length;

  // Effects run in render order. Every input registers again when `inputCount` changes, so that
  // one mounted later takes its index between the others.
  useEffect(() => {
    setInputRefs?.((refs) => [...refs, inputRef]);
    return () => setInputRefs?.((refs) => refs.filter((ref) => ref !== inputRef));
  }, [setInputRefs, inputRef, inputCount]);

  if (!sequence) return {};
  const nextRef = sequence.inputRefs[sequence.inputRefs.indexOf(inputRef) + 1];
  if (!nextRef) return { enterKeyHint: 'done', onSubmitEditing: sequence.requestSubmit };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
}
