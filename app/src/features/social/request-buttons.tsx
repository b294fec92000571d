import type { HunterView } from '@kennel/domain/social/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout.tsx';
import { RelationButton } from './relation-button.tsx';

/** The two answers to the follow request of `hunter`. */
export function RequestButtons({ hunter }: { hunter: HunterView }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <RelationButton
        hunter={hunter}
        change="removeFollower"
        label={t('social.follow.decline')}
        style={styles.button}
      />
      <RelationButton
        hunter={hunter}
        change="approveFollower"
        variant="primary"
        label={t('social.follow.accept')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
