import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CheckMark,
  Column,
  EmptyState,
  GroupedRow,
  LeafScene,
  listContentStyle,
  ListRow,
  NavigationBar,
  Screen,
  SearchField,
} from '@/components/ui';
import { filterRegions, listRegions } from '@/domain/regions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSettings } from '@/hooks/account/useSettings';
import { spacing } from '@/theme';

export function RegionScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const { settings, saveSettings } = useSettings();
  const [query, setQuery] = useState('');
  const regions = filterRegions(listRegions(i18n.language, useCurrentUser().region), query);

  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('settings.region.title')} />}>
      <Column style={styles.search}>
        <SearchField
          label={t('settings.region.search')}
          hint={t('settings.region.hint')}
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <FlashList
        data={regions}
        extraData={settings.region}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...listContentStyle, paddingBottom: insets.bottom + spacing.xl }}
        renderItem={({ item: { code, name }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === regions.length - 1} dividerInset={14}>
            <ListRow
              title={name}
              accessibilityLabel={
                code === settings.region ? t('settings.region.selected', { name }) : name
              }
              trailing={code === settings.region && <CheckMark isChecked />}
              onPress={() => saveSettings({ region: code }, () => router.dismissTo('/settings'))}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            art={<LeafScene illustration="magnifying-glass-tilted-left" height={160} />}
            title={t('settings.region.emptyTitle')}
            message={t('settings.region.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
