import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  /** Muted text on the title's line. */
  titleSuffix?: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** An `Avatar`, `IconDisc` or `Icon`. */
  leading?: ReactNode;
  /** Static content at the end. A pressable row shows a chevron unless this is set, or is `null`. */
  trailing?: ReactNode;
  /** A control at the end, outside the row's own touch target. */
  action?: ReactNode;
  /** Further lines under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    titleSuffix,
    titleColor,
    subtitle,
    leading,
    trailing,
    action,
    children,
    onPress,
    ...pressableProps
  } = props;
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      <Column fill style={styles.lines}>
        <Text variant="strong" color={titleColor}>
          {title}
          {titleSuffix ? (
            <Text variant="caption" style={styles.suffix}>{`  ${titleSuffix}`}</Text>
          ) : null}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </Column>
      {hasChevron ? <Icon path={mdiChevronRight} color="outline" /> : trailing}
    </>
  );
  const bodyStyle = action ? [styles.body, styles.bodyBeforeAction] : styles.body;
  const body = onPress ? (
    <Touchable {...pressableProps} onPress={() => void onPress()} style={bodyStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  if (!action) return body;
  return (
    <Row style={styles.withAction}>
      <Column fill>{body}</Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  bodyBeforeAction: { paddingRight: spacing.sm },
  lines: { gap: 1 },
  suffix: { fontWeight: '400' },
  withAction: { gap: 0, paddingRight: spacing.md },
});
