import type { UseQueryResult } from '@tanstack/react-query';
import type { CatalogProduct, Category } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  Divider,
  EmptyState,
  LIST_CONTENT_STYLE,
  List,
  ListRow,
  SkeletonRows,
} from '../../components';
import { useApiQuery } from '../../sync';
import { joinFacts } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import { LoadError } from '../sync-status/LoadError';

export type CatalogFilter = {
  category?: Category;
  brand?: string;
  model?: string;
};

interface CatalogListProps<Item> {
  query: UseQueryResult;
  items: readonly Item[] | undefined;
  renderRow: (item: Item) => ReactElement;
}

function CatalogListPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isPending) return <SkeletonRows rowCount={6} />;
  if (query.isError) {
    return (
      <LoadError
        error={query.error}
        offlineMessage="Reconnect to search the catalog, or enter the details by hand."
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No match here"
      message="Try fewer words, go back to search more widely, or enter the details by hand. Your photos are kept."
    />
  );
}

function CatalogList<Item>({ query, items = [], renderRow }: CatalogListProps<Item>): ReactElement {
  return items.length === 0 ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    >
      <CatalogListPlaceholder query={query} />
    </ScrollView>
  ) : (
    <List
      data={items}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
    />
  );
}

interface BrandListProps {
  category: Category;
  /** The brand read in the photos, which is listed first. */
  recognizedBrand?: string | null;
  onSelect: (brand: string) => void;
}

export function BrandList({ category, recognizedBrand, onSelect }: BrandListProps): ReactElement {
  const query = useApiQuery('listBrands', { query: { category } });
  const brands = query.data?.brands ?? [];
  return (
    <CatalogList
      query={query}
      items={[
        ...brands.filter((brand) => brand === recognizedBrand),
        ...brands.filter((brand) => brand !== recognizedBrand),
      ]}
      renderRow={(brand) => (
        <ListRow
          isFlush
          title={brand}
          value={brand === recognizedBrand ? 'In your photo' : undefined}
          onPress={() => onSelect(brand)}
        />
      )}
    />
  );
}

interface ModelListProps {
  category: Category;
  brand: string;
  onSelect: (model: string) => void;
}

export function ModelList({ category, brand, onSelect }: ModelListProps): ReactElement {
  const query = useApiQuery('listModels', { query: { category, brand } });
  return (
    <CatalogList
      query={query}
      items={query.data?.models}
      renderRow={(model) => <ListRow isFlush title={model} onPress={() => onSelect(model)} />}
    />
  );
}

interface ProductListProps {
  filter: CatalogFilter & { search?: string };
  /** The colors in the photos. Products in these colors are listed first. */
  colors?: string[];
  onSelect: (product: CatalogProduct) => void;
}

/** Leaves out the chosen model, with which every name in the list starts. */
function getVariantName(name: string, model: string | undefined): string {
  if (model === undefined || !name.includes(`${model} `)) return name;
  return name.slice(name.indexOf(`${model} `) + model.length + 1);
}

export function ProductList({ filter, colors, onSelect }: ProductListProps): ReactElement {
  const query = useApiQuery(
    'searchProducts',
    { query: { ...filter, colors: colors?.join() } },
    { placeholderData: (previousData) => previousData },
  );
  return (
    <CatalogList
      query={query}
      items={query.data?.products}
      renderRow={(product) => (
        <ListRow
          isFlush
          leading={<PieceImage piece={product} size={52} />}
          aria-label={joinFacts([product.name, product.styleCode])}
          title={getVariantName(product.name, filter.model)}
          subtitle={joinFacts([
            filter.category ? null : CATEGORY_LABELS[product.category],
            product.styleCode,
          ])}
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}
