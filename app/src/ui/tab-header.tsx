import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { readableColumn, spacing, TOUCH_TARGET } from './theme.ts';

/** The buttons at the end of every tab's header, provided by the tab layout. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons of this tab only. */
  actions?: ReactNode;
  /** Controls that stay above the scrolling body: a search field, filter chips. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const sharedActions = use(TabHeaderActionsContext);
  return (
    <Column gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Column style={styles.titles}>
        <Row style={styles.titleRow}>
          <Column fill>
            <Text variant="display" role="heading">
              {title}
            </Text>
          </Column>
          {actions}
          {sharedActions}
        </Row>
        {subtitle ? (
          <Text variant="caption" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // Reserves the subtitle's line, so that the title and the controls are at one height on every tab.
  titles: { minHeight: 60 },
  titleRow: { minHeight: TOUCH_TARGET, gap: 0, marginRight: -spacing.sm },
  subtitle: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
