import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { usePageGuard } from '@/device/use-page-guard';
import { BottomSheet } from '../bottom-sheet.tsx';
import { ReturnKeyProvider } from './return-key.tsx';
import { SubmitButton } from './submit-button.tsx';
import { useConfirmDiscard } from './use-discard-guard.ts';
import type { SchemaForm } from './use-schema-form.ts';

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  submitLabel?: string;
  onSubmit: (values: Output) => unknown;
  /** Called after a successful submit, and when the user leaves. */
  onClose: () => void;
  children: ReactNode;
}

/** A form of a few fields in a bottom sheet. Mount it to open it, so that its state is reset each time. */
export function FormSheet<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { title, form, submitLabel, onSubmit, onClose, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();

  async function saveAndClose(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  usePageGuard(isDirty, () => void requestClose());

  return (
    <BottomSheet
      visible
      title={title}
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label={submitLabel} onSubmit={saveAndClose} />}
    >
      <ReturnKeyProvider form={form} onSubmit={saveAndClose}>
        {children}
      </ReturnKeyProvider>
    </BottomSheet>
  );
}
