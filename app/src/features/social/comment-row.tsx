import type { CommentView } from '@kennel/domain/social/views';
import { mdiFlagOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { OverflowMenu } from '@/ui/overflow-menu.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { Byline } from './byline.tsx';
import { CommentSheet } from './comment-sheet.tsx';
import { useDeleteCommentMutation } from './reaction-queries.ts';
import { ReportSheet } from './report-sheet.tsx';

interface Props {
  outingId: string;
  comment: CommentView;
}

export const CommentRow = memo(function CommentRow({ outingId, comment }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const confirm = useConfirm();
  const deleteMutation = useDeleteCommentMutation(outingId, comment.id);
  const [openSheet, setOpenSheet] = useState<'edit' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function deleteComment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('social.comments.deleteTitle'),
      message: comment.text,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  const actions: Action[] = [
    comment.isOwn
      ? { icon: mdiPencilOutline, label: t('common.edit'), onPress: () => setOpenSheet('edit') }
      : {
          icon: mdiFlagOutline,
          label: t('social.report.action'),
          onPress: () => setOpenSheet('report'),
        },
  ];
  if (comment.canDelete) {
    const label = t('common.delete');
    actions.push({ icon: mdiTrashCanOutline, label, onPress: deleteComment, destructive: true });
  }
  const menuTitle = t('social.comments.actions', { name: comment.author.displayName });
  const time = formatInstant(comment.createdAt);

  return (
    <Column style={styles.row}>
      <Row>
        <Byline
          author={comment.author}
          caption={comment.isEdited ? `${time} · ${t('social.comments.edited')}` : time}
        />
        <OverflowMenu
          title={menuTitle}
          label={menuTitle}
          actions={actions}
          color="onSurfaceVariant"
        />
      </Row>
      <Text selectable style={styles.text}>
        {comment.text}
      </Text>
      {openSheet === 'edit' && (
        <CommentSheet outingId={outingId} comment={comment} onClose={closeSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet subject="comment" subjectId={comment.id} onClose={closeSheet} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  text: { paddingRight: spacing.lg, paddingTop: spacing.xs },
});
