import { mdiClose } from '@mdi/js';
import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterPaint } from './after-paint.tsx';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { Overlay } from './overlay.tsx';
import { Text } from './text.tsx';
import { radius, readableColumn, spacing } from './theme.ts';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input.ts';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** `content` fits and scrolls its children; `list` is full height, for a child `List`. */
  layout?: 'content' | 'list';
  /** Controls that stay above the body: a search field, filter chips. */
  controls?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Mounted only while visible, in a portal: route hooks and local contexts are not available. */
  children: ReactNode;
}

function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(() => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function BottomSheet(props: Props): ReactNode {
  const { visible, title, onClose, layout = 'content', controls, footer, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A portal outlives the focus of its screen, so it would cover one that a notification opens.
  const isScreenFocused = useIsFocused();
  if (!visible || !isScreenFocused) return null;
  return (
    <Overlay
      role="dialog"
      label={title}
      position="flex-end"
      onClose={onClose}
      style={[styles.sheet, layout === 'list' && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={mdiClose} label={t('common.close')} onPress={onClose} />
      </Row>
      {controls ? <Column style={styles.controls}>{controls}</Column> : null}
      {layout === 'list' ? (
        <Column fill>
          <AfterPaint>{children}</AfterPaint>
        </Column>
      ) : (
        <SheetBody>{children}</SheetBody>
      )}
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { ...readableColumn, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  fill: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, marginVertical: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
