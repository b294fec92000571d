import { mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { Header } from '../header.tsx';
import { IconButton } from '../icon-button.tsx';
import { Screen } from '../screen.tsx';
import { ScrollBody } from '../scroll-body.tsx';
import { useConfirm } from '../use-confirm.tsx';
import { useGoBack } from '../use-go-back.ts';
import { FormScrollContext } from './field.tsx';
import { ReturnKeyProvider } from './return-key.tsx';
import { SubmitButton } from './submit-button.tsx';
import { useDiscardGuard } from './use-discard-guard.ts';
import type { SchemaForm } from './use-schema-form.ts';

interface Deletion {
  /** The question of the confirmation dialog. */
  title: string;
  message?: string;
  onDelete: () => Promise<unknown>;
}

interface Props<Input extends FieldValues, Output, Result> {
  title: string;
  subtitle?: string;
  form: SchemaForm<Input, Output>;
  submitLabel?: string;
  /** Usually `mutateAsync` of a mutation with `showsOwnError`. It must not navigate. */
  onSubmit: (values: Output) => Promise<Result>;
  /** Leaves the screen; goes back by default. */
  onSaved?: (result: Result) => void;
  /** Adds a delete button to the header, which asks first and then goes back. */
  deletion?: Deletion;
  /** Unsaved input kept outside `form`, which must not be discarded without asking either. */
  hasOtherChanges?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output, Result>(
  props: Props<Input, Output, Result>,
): ReactNode {
  const goBack = useGoBack();
  const {
    title,
    subtitle,
    form,
    submitLabel,
    onSubmit,
    onSaved = goBack,
    deletion,
    hasOtherChanges = false,
    children,
  } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardGuard(isDirty || hasOtherChanges);

  async function saveAndLeave(values: Output): Promise<void> {
    const result = await onSubmit(values);
    allowLeaving();
    // On a poor signal, the user may have left before the response arrived.
    if (navigation.isFocused()) onSaved(result);
  }

  async function deleteAndLeave({ onDelete, ...question }: Deletion): Promise<void> {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })))
      return;
    try {
      await onDelete();
      allowLeaving();
      goBack();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const deleteButton = deletion && (
    <IconButton
      icon={mdiTrashCanOutline}
      label={t('common.delete')}
      color="error"
      onPress={() => deleteAndLeave(deletion)}
    />
  );

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} leading="close" actions={deleteButton} />}
      footer={<SubmitButton form={form} label={submitLabel} onSubmit={saveAndLeave} />}
    >
      <ScrollBody ref={scrollRef} gap="lg">
        <FormScrollContext value={scrollRef}>
          <ReturnKeyProvider form={form} onSubmit={saveAndLeave}>
            {children}
          </ReturnKeyProvider>
        </FormScrollContext>
      </ScrollBody>
    </Screen>
  );
}
