import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { CommentSheet } from './comment-sheet.tsx';
import { LikeButton } from './like-button.tsx';
import { useReactionsQuery } from './reaction-queries.ts';
import { useRequireRules } from './use-require-rules.ts';

interface Props {
  outingId: string;
  onCommentAdded: () => void;
}

export function ReactionBar({ outingId, onCommentAdded }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const requireRules = useRequireRules();
  const { data: reactions } = useReactionsQuery(outingId);
  const [isCommenting, setIsCommenting] = useState(false);

  if (reactions?.canReact === false) {
    return <Text variant="caption">{t('social.comments.unavailable')}</Text>;
  }
  return (
    <Row>
      {reactions && <LikeButton outlined outingId={outingId} counts={reactions} />}
      <Touchable
        onPress={() => void requireRules().then(setIsCommenting)}
        style={[styles.commentButton, { backgroundColor: colors.surfaceVariant }]}
      >
        <Text color="onSurfaceVariant" numberOfLines={1}>
          {t('social.comments.add')}
        </Text>
      </Touchable>
      {isCommenting && (
        <CommentSheet
          outingId={outingId}
          onSaved={onCommentAdded}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  commentButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.xl,
  },
});
