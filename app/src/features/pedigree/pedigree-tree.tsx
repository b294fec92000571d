import { getParentSlots, getSlotSex, ROOT_SLOT, type Slot } from '@kennel/domain/pedigree/slots';
import type { SlotView } from '@kennel/domain/pedigree/views';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column } from '@/ui/layout.tsx';
import { spacing, useAppTheme } from '@/ui/theme.ts';
import { SlotCell } from './slot-cell.tsx';

const LINE_WIDTH = 1;
const BRANCH_LENGTH = 8;

interface Props {
  slots: SlotView[];
  savingSlot?: Slot;
  onPressSlot?: (slot: Slot) => void;
}

/**
 * Three columns would leave no room for kennel names on a phone, so each parent spans the width
 * above two columns: grandparents and great-grandparents.
 */
export function PedigreeTree({ slots, savingSlot, onPressSlot }: Props): ReactNode {
  function renderCell(slot: Slot): ReactNode {
    return (
      <SlotCell
        slot={slot}
        occupant={slots.find((occupant) => occupant.slot === slot)}
        isSaving={slot === savingSlot}
        onPress={onPressSlot && (() => onPressSlot(slot))}
      />
    );
  }

  function renderGreatGrandparent(slot: Slot): ReactNode {
    return (
      <View key={slot} style={styles.branch}>
        <Line shape={getSlotSex(slot) === 'm' ? styles.lowerTrunk : styles.upperTrunk} />
        <Line shape={styles.horizontal} />
        <View style={styles.cell}>{renderCell(slot)}</View>
      </View>
    );
  }

  function renderGrandparent(slot: Slot): ReactNode {
    return (
      <View key={slot} style={styles.branch}>
        <Line shape={styles.upperTrunk} />
        {getSlotSex(slot) === 'm' && <Line shape={styles.lowerTrunk} />}
        <Line shape={styles.horizontal} />
        <View style={styles.cell}>{renderCell(slot)}</View>
        <Line shape={styles.horizontal} />
        <View style={styles.pair}>{getParentSlots(slot).map(renderGreatGrandparent)}</View>
      </View>
    );
  }

  return getParentSlots(ROOT_SLOT).map((slot) => (
    <Column key={slot}>
      {renderCell(slot)}
      <View style={styles.grandparents}>{getParentSlots(slot).map(renderGrandparent)}</View>
    </Column>
  ));
}

function Line({ shape }: { shape: ViewStyle }): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[shape, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  grandparents: { marginLeft: spacing.md },
  branch: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, paddingVertical: 2 },
  pair: { flex: 1.1, paddingVertical: 6 },
  horizontal: { width: BRANCH_LENGTH, height: LINE_WIDTH },
  upperTrunk: { position: 'absolute', left: 0, top: 0, width: LINE_WIDTH, height: '50%' },
  lowerTrunk: { position: 'absolute', left: 0, bottom: 0, width: LINE_WIDTH, height: '50%' },
});
