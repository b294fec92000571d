import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { readableColumn, spacing } from './theme.ts';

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
    <Column gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <Row style={styles.titleRow}>
        <Column fill>
          <Text variant="display" role="heading">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {actions}
        {sharedActions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // Aligned to the top, so that the title is at one height with or without a subtitle.
  titleRow: { minHeight: 52, alignItems: 'flex-start', gap: 0, marginRight: -spacing.sm },
});
