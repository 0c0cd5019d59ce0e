import type { Category } from '@worthrobe/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, SearchField, Stack, useDebouncedValue } from '../components';
import { CategoryChips } from '../features/discover/CategoryChips';
import { Feed } from '../features/discover/Feed';
import { SPACING } from '../theme';

export function DiscoverScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const search = useDebouncedValue(searchText.trim()) || undefined;

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
  }

  return (
    <Screen title="Discover" isTab isScrollable={false}>
      <Stack gap="xs" style={styles.filters}>
        <SearchField
          label="Search public closets"
          placeholder="Search public closets"
          value={searchText}
          onChangeText={setSearchText}
        />
        <CategoryChips value={category} onChange={setCategory} />
      </Stack>
      {/* The key starts each new result list at its top. */}
      <Feed
        key={`${category}:${search}`}
        query={{ search, category }}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
