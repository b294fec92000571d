import { commentInputSchema } from '@kennel/domain/social/schemas';
import type { CommentView } from '@kennel/domain/social/views';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/lib/use-record-id.ts';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useSaveCommentMutation } from './reaction-queries.ts';

interface Props {
  outingId: string;
  /** The comment to edit; a new one is written without it. */
  comment?: CommentView;
  onSaved?: () => void;
  onClose: () => void;
}

export function CommentSheet({ outingId, comment, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const commentId = useRecordId(comment?.id);
  const mutation = useSaveCommentMutation(outingId, commentId);
  const form = useSchemaForm(commentInputSchema, { text: comment?.text ?? '' });

  return (
    <FormSheet
      title={comment ? t('social.comments.edit') : t('social.comments.add')}
      form={form}
      submitLabel={comment ? t('common.save') : t('social.comments.send')}
      onSubmit={(input) => mutation.mutateAsync(input, { onSuccess: onSaved })}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('social.comments.label')}
        hint={t('social.comments.audience')}
      />
    </FormSheet>
  );
}
