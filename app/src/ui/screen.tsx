import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableColumn, spacing, useAppTheme } from './theme.ts';

interface Props {
  /** A `TabHeader`, `Header` or `HeroHeader`; each clears the status bar itself. */
  header?: ReactNode;
  /** Content of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollBody` or a list, then an optional `FloatingAction`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding as iOS
    // does. The keyboard covers the bottom inset, hence the negative offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, footerColors, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Full width, so that the margins of a wide window scroll too. Each child centres its own content.
  body: { flex: 1 },
  footer: { borderTopWidth: 1 },
  footerContent: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
