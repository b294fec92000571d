import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FLOATING_ACTION_CLEARANCE } from './floating-action.tsx';
import { spacing } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

interface Props {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Enables pull to refresh; usually a query's `refetch`. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`: a padded column with a gap between its children. */
export function ScrollBody({ children, gap = 'md', onRefresh, ref }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
