import type { OutingView } from '@kennel/domain/outings/views';
import { mdiFlagOutline, mdiShareVariantOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { Action } from '@/ui/action-sheet.tsx';
import { Row } from '@/ui/layout.tsx';
import { getAudience } from '../outings/audience.ts';
import { OutingDetailScreen } from '../outings/detail/outing-detail-screen.tsx';
import { Byline } from './byline.tsx';
import { CommentSection } from './comment-section.tsx';
import { useRefetchFeedIfUnavailable } from './feed-queries.ts';
import { ReactionBar } from './reaction-bar.tsx';
import { ReportSheet } from './report-sheet.tsx';
import { useShareOuting } from './use-share-outing.ts';

function isShared(outing: OutingView): boolean {
  return outing.status !== 'draft' && getAudience(outing) !== 'private';
}

function renderAuthor({ author, isAuthor }: OutingView): ReactNode {
  if (isAuthor) return null;
  return (
    <Row>
      <Byline author={author} caption={`@${author.handle}`} />
    </Row>
  );
}

/** The outing's screen with its author, likes, comments, link and report form. */
export function SocialOutingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const shareOuting = useShareOuting();
  const scrollRef = useRef<ScrollView>(null);
  const [isReporting, setIsReporting] = useState(false);
  const [scrollRequestCount, setScrollRequestCount] = useState(section === 'comments' ? 1 : 0);
  useRefetchFeedIfUnavailable(id);

  function getActions(outing: OutingView): Action[] {
    if (!isShared(outing)) return [];
    const shareAction = {
      icon: mdiShareVariantOutline,
      label: t('social.share.action'),
      onPress: () => shareOuting(id),
    };
    const reportAction = {
      icon: mdiFlagOutline,
      label: t('social.report.action'),
      onPress: () => setIsReporting(true),
    };
    return outing.isAuthor ? [shareAction] : [shareAction, reportAction];
  }

  const comments = (
    <CommentSection outingId={id}>
      {/* Mounted anew for each request, so that the scroll waits for the comments' layout. */}
      {scrollRequestCount > 0 && (
        <View key={scrollRequestCount} onLayout={() => scrollRef.current?.scrollToEnd()} />
      )}
    </CommentSection>
  );
  const reactionBar = (
    <ReactionBar outingId={id} onCommentAdded={() => setScrollRequestCount((count) => count + 1)} />
  );

  return (
    <>
      <OutingDetailScreen
        scrollRef={scrollRef}
        getExtraActions={getActions}
        renderStart={renderAuthor}
        renderEnd={(outing) => isShared(outing) && comments}
        renderFooter={(outing) => isShared(outing) && reactionBar}
      />
      {isReporting && (
        <ReportSheet subject="outing" subjectId={id} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
