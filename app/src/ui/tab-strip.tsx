import { mdiChevronRight } from '@mdi/js';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Option } from './chip-group.tsx';
import { IconButton } from './icon-button.tsx';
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
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenTabs = contentWidth - viewportWidth - scrollOffset > spacing.lg;
  // The button would cover the last tab, which has no room to scroll clear of it.
  const isLastTabSelected = value === tabs.at(-1)?.value;
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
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
      {hasHiddenTabs && !isLastTabSelected && (
        <View
          style={[
            styles.moreButton,
            { backgroundColor: colors.hero, boxShadow: `-12px 0 8px -4px ${colors.hero}` },
          ]}
        >
          <IconButton
            icon={mdiChevronRight}
            label={t('common.moreTabs')}
            color="onHero"
            onPress={() =>
              scrollRef.current?.scrollTo({ x: scrollOffset + viewportWidth - 2 * TOUCH_TARGET })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  list: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, justifyContent: 'center' },
  moreButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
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
