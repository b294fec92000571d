import type { FeedItemView } from '@kennel/domain/social/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { mdiCommentOutline, mdiShareVariantOutline } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { AUDIENCE_ICONS } from '../outings/audience.ts';
import { Byline } from './byline.tsx';
import { CountButton } from './count-button.tsx';
import { FeedCardContent } from './feed-card-content.tsx';
import { LikeButton } from './like-button.tsx';
import { useShareOuting } from './use-share-outing.ts';

interface Props {
  outing: FeedItemView;
  showsAuthor: boolean;
}

export const FeedCard = memo(function FeedCard({ outing, showsAuthor }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const shareOuting = useShareOuting();
  const day = capitalizeFirstLetter(useFormat().formatDay(outing.date, 'weekday'));

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        {showsAuthor ? (
          <Byline author={outing.author} caption={day} />
        ) : (
          <Text variant="caption">{day}</Text>
        )}
        <Icon
          path={AUDIENCE_ICONS[outing.visibility]}
          size={18}
          color="onSurfaceVariant"
          label={t(`outings.audiences.${outing.visibility}`)}
        />
      </Row>
      <Touchable onPress={() => router.navigate(`/outings/${outing.id}`)} style={styles.content}>
        <FeedCardContent outing={outing} />
      </Touchable>
      <Row style={[styles.footer, { borderColor: colors.outlineVariant }]}>
        {/* Keyed, so that a recycled card does not inherit a pending like. */}
        <LikeButton key={outing.id} outingId={outing.id} counts={outing} />
        <CountButton
          aria-label={t('social.comments.count', { count: outing.commentCount })}
          icon={mdiCommentOutline}
          count={outing.commentCount}
          onPress={() => router.navigate(`/outings/${outing.id}?section=comments`)}
        />
        <Column fill />
        <IconButton
          icon={mdiShareVariantOutline}
          color="onSurfaceVariant"
          label={t('social.share.action')}
          onPress={() => shareOuting(outing.id)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  content: {
    minHeight: TOUCH_TARGET,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { gap: 0, borderTopWidth: 1, paddingRight: spacing.xs },
});
