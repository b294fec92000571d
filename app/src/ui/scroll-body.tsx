import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FLOATING_ACTION_CLEARANCE } from './floating-action.tsx';
import { readableColumn, spacing } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input.ts';

interface Props {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Enables pull to refresh; usually a query's `refetch`. */
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<ScrollView | null>;
}

/** The scrolling body of a `Screen`: a padded column with a gap between its children. */
export function ScrollBody({ children, gap = 'md', onRefresh, ref }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  useScrollToFocusedInput(() => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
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
    ...readableColumn,
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});

export const bodyContentStyle = styles.content;
