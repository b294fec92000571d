import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout.tsx';

/** Short fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {Children.map(children, (field) => (
        <Column fill>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
