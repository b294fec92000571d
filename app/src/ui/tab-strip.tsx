import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Option } from './chip-group.tsx';
import { Text } from './text.tsx';
import { spacing, TOUCH_TARGET, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** Width of the previous tab that stays visible, to show that the strip scrolls. */
const SCROLL_MARGIN = 130;

interface Props<Value extends string> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The underlined, scrolling tabs of a `HeroHeader`. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
      <View role="tablist" style={styles.list}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((previous) => ({ ...previous, [tab.value]: layout.x }))
              }
              style={styles.tab}
            >
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'onHero' : 'onHeroVariant'}
              >
                {tab.label}
              </Text>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.heroIndicator }]} />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    right: spacing.md,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
