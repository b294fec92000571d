import { FIGURE_COLUMNS, type PackOrder } from '@kennel/domain/seasons/pack-order';
import { mdiMenuDown, mdiMenuUp, mdiUnfoldMoreHorizontal } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { readableColumn, spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { MAX_FIGURE_FONT_SCALE, useTableLayout } from './table-layout.ts';

interface Props {
  order: PackOrder;
  onChange: (order: PackOrder) => void;
}

export function TableHeadings({ order, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const layout = useTableLayout();
  const direction = order.isDescending ? 'descending' : 'ascending';
  const directionIcon = order.isDescending ? mdiMenuDown : mdiMenuUp;

  function renderHeading(column: PackOrder['column'], style: ViewStyle): ReactNode {
    const isSorted = column === order.column;
    const isDescending = isSorted ? !order.isDescending : column !== 'name';
    return (
      <Touchable
        key={column}
        aria-label={t(`seasons.table.${isSorted ? direction : 'sortBy'}`, {
          column: t(`seasons.columns.${column}`),
        })}
        onPress={() => onChange({ column, isDescending })}
        style={[styles.heading, style]}
      >
        <Text
          variant="small"
          color={isSorted ? 'primary' : undefined}
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          style={styles.label}
        >
          {t(`seasons.table.headings.${column}`)}
        </Text>
        <Icon
          path={isSorted ? directionIcon : mdiUnfoldMoreHorizontal}
          size={16}
          color={isSorted ? 'primary' : 'outlineSoft'}
        />
      </Touchable>
    );
  }

  return (
    <View style={[layout.row, styles.headings, { borderColor: colors.outlineVariant }]}>
      {renderHeading('name', layout.name)}
      <View style={layout.figures}>
        {FIGURE_COLUMNS.map((column) => renderHeading(column, styles.figureHeading))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    ...readableColumn,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
  },
  heading: { minHeight: TOUCH_TARGET, alignItems: 'flex-start', justifyContent: 'flex-end' },
  figureHeading: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center', fontWeight: '500' },
});
