import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalKeys } from '@/device/use-modal-keys';
import { useHideBackground } from './overlay-background.tsx';
import { spacing, useAppTheme } from './theme.ts';

const ENTER_DURATION_MS = 160;

interface Props {
  role: 'dialog' | 'alertdialog';
  label: string;
  position: 'flex-end' | 'center';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. It is a portal, not a native modal, because iOS refuses to present
 * a picker or a second modal while one is being dismissed.
 */
export function Overlay(props: Props): ReactNode {
  // Runs before the portal mounts the content, so a field in it can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  );
}

function OverlayContent({ role, label, position, onClose, style, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xxl, 0] });
  useHideBackground();
  useModalKeys(panelRef, onClose);

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(progress, { toValue: 1, duration: ENTER_DURATION_MS, useNativeDriver }).start();
  }, [progress]);

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { justifyContent: position, paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          ref={panelRef}
          role={role}
          aria-modal
          tabIndex={-1}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
              transform: [{ translateY }],
            },
            style,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
