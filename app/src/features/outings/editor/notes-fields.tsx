import { LIMITS } from '@kennel/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '@/ui/form/text-box.tsx';
import { updateContent, useContentField, type EditorProps } from './editor-store.ts';

interface Props extends EditorProps {
  field: 'story' | 'privateNotes';
}

function NotesField({ editor, field }: Props): ReactNode {
  const { t } = useTranslation();
  const text = useContentField(editor, field) ?? '';
  // An error, not `maxLength`, which would silently truncate pasted text.
  const isTooLong = text.length > LIMITS.storyLength;
  return (
    <TextBox
      multiline
      label={t(`outings.fields.${field}`)}
      hint={t(`outings.editor.hints.${field}`)}
      error={isTooLong ? t('errors.too_long', { limit: LIMITS.storyLength }) : undefined}
      value={text}
      onChangeText={(nextText) => updateContent(editor, { [field]: nextText })}
    />
  );
}

export function NotesFields({ editor }: EditorProps): ReactNode {
  return (
    <>
      <NotesField editor={editor} field="story" />
      <NotesField editor={editor} field="privateNotes" />
    </>
  );
}
