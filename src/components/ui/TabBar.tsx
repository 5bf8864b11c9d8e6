import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.lists', icon: 'basket' },
  { routeName: 'products', labelKey: 'common.tabs.products', icon: 'barcode' },
  { routeName: 'guides', labelKey: 'common.tabs.guides', icon: 'compass' },
  { routeName: 'recipes', labelKey: 'common.tabs.recipes', icon: 'restaurant' },
  { routeName: 'progress', labelKey: 'common.tabs.progress', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isActive = route === state.routes[state.index];
        const color = isActive ? 'brand' : 'textMuted';
        const selectTab = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(labelKey)}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={isActive ? icon : `${icon}-outline`} size={21} color={color} />
            </View>
            <Text
              variant="tab"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
            >
              {t(labelKey)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.cardFill,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.brandSubtle },
}));
