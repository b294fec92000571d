import { getChildSlot, getSlotSex, ROOT_SLOT, type Slot } from '@kennel/domain/pedigree/slots';
import type { OwnSlotView, SlotView } from '@kennel/domain/pedigree/views';
import { mdiGenderFemale, mdiGenderMale, mdiPlus, mdiRepeat } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';

const ICON_SIZE = 16;
/** In a half-width cell, a larger name would break inside a word. */
const MAX_NARROW_FONT_SCALE = 1.15;

const SEX_ICONS = {
  m: { path: mdiGenderMale, color: 'onInfoContainer' },
  f: { path: mdiGenderFemale, color: 'rose' },
} as const;

interface Props {
  slot: Slot;
  occupant: SlotView | OwnSlotView | undefined;
  isSaving: boolean;
  /** Omitted in a teammate's read-only pedigree. */
  onPress?: () => void;
}

export function SlotCell({ slot, occupant, isSaving, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const relation = t(`pedigree.slots.slot${slot}`);
  const isParent = getChildSlot(slot) === ROOT_SLOT;
  const isRepeated = occupant !== undefined && 'isRepeated' in occupant && occupant.isRepeated;
  const description = [
    occupant?.name ?? t('pedigree.unknown'),
    occupant?.studbookNo,
    isRepeated && t('pedigree.repeated'),
  ];
  const value = description.filter(Boolean).join(', ');
  const label = t('common.form.fieldValue', { label: relation, value });
  const style = [
    styles.cell,
    isParent && styles.parent,
    occupant
      ? { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
      : [styles.empty, { borderColor: colors.outline }],
    isRepeated && { backgroundColor: colors.goldContainer, borderColor: colors.gold },
  ];

  function renderIcon(): ReactNode {
    const size = isParent ? undefined : ICON_SIZE;
    if (isSaving) return <ActivityIndicator aria-hidden color={colors.primary} />;
    if (isRepeated) return <Icon path={mdiRepeat} size={size} color="onGoldContainer" />;
    if (!occupant && onPress) return <Icon path={mdiPlus} size={size} color="primary" />;
    return <Icon {...SEX_ICONS[getSlotSex(slot)]} size={size} />;
  }

  const content = (
    <>
      {renderIcon()}
      <Column fill>
        {(isParent || !occupant) && (
          <Text variant={isParent ? 'caption' : 'small'}>{relation}</Text>
        )}
        {occupant && (
          <Text
            variant={isParent ? 'heading' : 'label'}
            maxFontSizeMultiplier={isParent ? undefined : MAX_NARROW_FONT_SCALE}
          >
            {occupant.name}
          </Text>
        )}
        {occupant?.studbookNo ? <Text variant="small">{occupant.studbookNo}</Text> : null}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} aria-busy={isSaving} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  parent: {
    minHeight: 60,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  empty: { borderStyle: 'dashed' },
});
