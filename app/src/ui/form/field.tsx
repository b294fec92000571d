import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ErrorText } from '../error-text.tsx';
import { Text } from '../text.tsx';
import { spacing } from '../theme.ts';

/** The props that bind a field to its form. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

/** The scroll view that holds a form's fields. */
export const FormScrollContext = createContext<RefObject<ScrollView | null> | null>(null);

/** What react-hook-form calls on the first field that has an error. */
export interface FieldHandle {
  focus: () => void;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Its `focus` scrolls the field into view. */
  ref?: Ref<FieldHandle>;
  children: ReactNode;
}

function scrollToView(scrollView: ScrollView | null | undefined, view: View | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  if (!viewport || !view) return;
  const distance = view.getBoundingClientRect().top - viewport.getBoundingClientRect().top;
  scrollView?.scrollTo({ y: Math.max(0, viewport.scrollTop + distance - spacing.lg) });
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, ref, children }: Props): ReactNode {
  const scrollRef = use(FormScrollContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => scrollToView(scrollRef?.current, viewRef.current) }),
    [scrollRef],
  );

  return (
    <View ref={viewRef} style={styles.field}>
      <Text variant="label" color={error ? 'error' : 'onSurfaceVariant'}>
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
