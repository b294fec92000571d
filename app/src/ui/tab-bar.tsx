import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, readableColumn, spacing, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

export function createTabOptions(title: string, icon: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon path={icon} size={size} color={focused ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const barColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  function openTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, barColors, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => openTab(route)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: focused ? colors.primaryContainer : colors.surface },
                ]}
              >
                {options?.tabBarIcon?.({ focused, color: colors[color], size: 24 })}
              </View>
              <Text
                variant={focused ? 'label' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.lg },
  label: { fontSize: 13 },
});
