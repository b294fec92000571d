import type { FieldError } from '@kennel/domain/errors';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { Row } from '@/ui/layout.tsx';
import { useOutbox } from '../drafts/outbox-context.ts';
import { EditorMediaButton } from './editor-media.tsx';
import type { EditorProps } from './editor-store.ts';
import { validateDraft } from './validate-draft.ts';
import { VisibilityChip } from './visibility-chip.tsx';

export function EditorFooter({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const uploadQueue = useUploadQueue();
  const [error, setError] = useState<FieldError | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => editor.subscribe(() => setError(null)), [editor]);

  async function saveOuting(): Promise<void> {
    const result = validateDraft(editor.getState());
    if ('error' in result) return setError(result.error);
    setIsSaving(true);
    await uploadQueue.submitUploads(result.draft.outingId);
    await outbox.submitDraft(result.draft);
    // Last, since iOS then applies a pending autocorrection, which would be an unsaved change.
    Keyboard.dismiss();
    // Returns to the outing if the editor was opened from it, and otherwise replaces the editor.
    router.dismissTo(`/outings/${result.draft.outingId}`);
  }

  return (
    <>
      {error && <Banner tone="danger" message={getFieldErrorMessage(error)} />}
      <Row wrap>
        <VisibilityChip editor={editor} />
        <EditorMediaButton editor={editor} />
        <Button
          variant="main"
          label={t('common.save')}
          loading={isSaving}
          onPress={saveOuting}
          style={styles.save}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
