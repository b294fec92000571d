import type { NotificationEvent, NotificationView } from '@kennel/domain/notifications/views';
import {
  mdiAccountCheck,
  mdiAccountGroup,
  mdiAccountPlus,
  mdiCalendarEdit,
  mdiCalendarPlus,
  mdiCalendarRemove,
  mdiCircle,
  mdiComment,
  mdiGenderFemale,
  mdiHeart,
  mdiMedicalBag,
} from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useOpenPath } from './use-open-path.ts';

const EVENT_ICONS: Record<NotificationEvent, string> = {
  'care-reminder': mdiMedicalBag,
  'breeding-alert': mdiGenderFemale,
  'meet-invite': mdiCalendarPlus,
  'meet-changed': mdiCalendarEdit,
  'meet-cancelled': mdiCalendarRemove,
  'team-invite': mdiAccountGroup,
  'team-admin': mdiAccountGroup,
  'follow-request': mdiAccountPlus,
  'new-follower': mdiAccountPlus,
  'follow-approved': mdiAccountCheck,
  like: mdiHeart,
  comment: mdiComment,
};

export const InboxRow = memo(function InboxRow(props: {
  notification: NotificationView;
}): ReactNode {
  const { event, title, body, path, sentAt, isRead } = props.notification;
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const openPath = useOpenPath();
  const unreadDot = (
    <Icon path={mdiCircle} size={12} color="accent" label={t('notifications.unread')} />
  );
  return (
    <Touchable onPress={() => openPath({ event, path })} style={styles.row}>
      <IconDisc icon={EVENT_ICONS[event]} tone={isRead ? 'neutral' : 'primary'} />
      <Column fill>
        <Row>
          <Text
            variant="label"
            color={event === 'meet-cancelled' ? 'error' : 'onSurfaceVariant'}
            style={styles.title}
          >
            {title}
          </Text>
          {!isRead && unreadDot}
        </Row>
        <Text>{body}</Text>
        <Text variant="small">{formatInstant(sentAt)}</Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
