import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow } from './card-row.tsx';

/** A card of a few rows with dividers. For an unbounded number of rows, use `List`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <CardRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}
