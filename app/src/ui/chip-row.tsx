import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Row } from './layout.tsx';
import { spacing } from './theme.ts';

interface Props extends ViewProps {
  /** Keeps the chips on one line that scrolls to the screen's edges; they wrap by default. */
  scroll?: boolean;
}

export function ChipRow({ scroll, ...props }: Props): ReactNode {
  if (!scroll) return <Row wrap {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Row {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
