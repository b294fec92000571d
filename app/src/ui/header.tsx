import { mdiArrowLeft, mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { readableColumn, spacing } from './theme.ts';
import { useGoBack } from './use-go-back.ts';

interface Props {
  title: string;
  subtitle?: string;
  /** `close` for an editor, `back` for any other screen. */
  leading?: 'back' | 'close';
  onLeave?: () => void;
  actions?: ReactNode;
  /** Controls that stay above the scrolling body: a search field, filter chips. */
  children?: ReactNode;
}

export function Header(props: Props): ReactNode {
  const { title, subtitle, leading = 'back', onLeave, actions, children } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  return (
    <Column style={[readableColumn, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon={leading === 'close' ? mdiClose : mdiArrowLeft}
          label={t(`common.${leading}`)}
          onPress={onLeave ?? goBack}
        />
        <Column fill>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children ? <Column style={styles.controls}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, paddingRight: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
