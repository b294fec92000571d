import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { Column } from '@/ui/layout.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';
import { CommentRow } from './comment-row.tsx';
import { useCommentsQuery, useReactionsQuery } from './reaction-queries.ts';

interface Props {
  outingId: string;
  /** Mounted after the comments once they have loaded, and again when the latest one changes. */
  children: ReactNode;
}

/** The latest page of comments in reading order, with earlier pages loaded on request. */
export function CommentSection({ outingId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useCommentsQuery(outingId);
  const likeCount = useReactionsQuery(outingId).data?.likeCount ?? 0;

  const likesButton = likeCount > 0 && (
    <Button
      variant="text"
      label={t('social.likes.count', { count: likeCount })}
      onPress={() => router.navigate(`/outings/${outingId}/likes`)}
    />
  );

  return (
    <>
      <SectionTitle title={t('social.comments.title')} action={likesButton} />
      {query.isFetchNextPageError && (
        <Banner tone="danger" message={getErrorMessage(query.error)} />
      )}
      {query.hasNextPage && (
        <Button
          label={t('social.comments.showEarlier')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {query.data?.length === 0 && (
        <Text color="onSurfaceVariant">{t('social.comments.empty')}</Text>
      )}
      <QueryView query={query}>
        {(comments) => (
          <RowGroup>
            {[...comments].reverse().map((comment) => (
              <CommentRow key={comment.id} outingId={outingId} comment={comment} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {/* In its own view, so that its `onLayout` does not fire when content above it changes height. */}
      {query.data && <Column key={query.data[0]?.id}>{children}</Column>}
    </>
  );
}
