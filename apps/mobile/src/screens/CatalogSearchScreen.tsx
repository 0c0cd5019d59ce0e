import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  LIST_CONTENT_STYLE,
  Screen,
  SearchField,
  Stack,
  Text,
  useDebouncedValue,
} from '../components';
import {
  BrandList,
  ModelList,
  ProductList,
  type CatalogFilter,
} from '../features/identification/CatalogLists';
import { CategoryGrid } from '../features/identification/CategoryGrid';
import type { IdentificationContext } from '../features/identification/piece-prefill';
import { useOpenPieceForm } from '../features/identification/use-open-piece-form';
import { SPACING } from '../theme';

type CatalogSearchParams = CatalogFilter & { context: IdentificationContext };

function getStepTitle({ category, brand, model }: CatalogFilter): string {
  if (category === undefined) return 'Choose a category';
  if (brand === undefined) return 'Choose a brand';
  return model === undefined ? 'Choose a model' : 'Choose yours';
}

/** Each step, from category to product, is a screen of its own, so that Back undoes one step. */
export function CatalogSearchScreen({
  route,
}: StaticScreenProps<CatalogSearchParams>): ReactElement {
  const { context, ...filter } = route.params;
  const { category, brand, model } = filter;
  const navigation = useNavigation();
  const openPieceForm = useOpenPieceForm(context);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;

  const scopeName = model ?? brand ?? (category && CATEGORY_LABELS[category]);
  const narrowFilter = (step: CatalogFilter): void =>
    navigation.dispatch(StackActions.push('CatalogSearch', { ...route.params, ...step }));

  function renderStep(): ReactElement {
    if (search !== undefined || model !== undefined) {
      return (
        <ProductList
          filter={{ ...filter, search }}
          colors={context.recognized?.colors}
          onSelect={(product) => openPieceForm('identified', product)}
        />
      );
    }
    if (category === undefined) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_CONTENT_STYLE}>
          <CategoryGrid onSelect={(chosenCategory) => narrowFilter({ category: chosenCategory })} />
        </ScrollView>
      );
    }
    return brand === undefined ? (
      <BrandList
        category={category}
        recognizedBrand={context.recognized?.brand}
        onSelect={(chosenBrand) => narrowFilter({ brand: chosenBrand })}
      />
    ) : (
      <ModelList
        category={category}
        brand={brand}
        onSelect={(chosenModel) => narrowFilter({ model: chosenModel })}
      />
    );
  }

  const footer = (
    <Button
      label="Enter details by hand"
      variant="secondary"
      onPress={() => openPieceForm('manual', { ...filter, name: model })}
    />
  );

  return (
    <Screen title={scopeName ?? 'Catalog'} isScrollable={false} footer={footer}>
      <Stack gap="lg" style={styles.header}>
        <SearchField
          label="Search the catalog"
          placeholder={scopeName ? `Search in ${scopeName}` : 'Brand, model or style code'}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Text role="heading" variant="caption" color="textSecondary">
          {search === undefined ? getStepTitle(filter) : 'Results'}
        </Text>
      </Stack>
      {renderStep()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
