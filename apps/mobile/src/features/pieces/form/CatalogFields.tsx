import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS, type CatalogProduct } from '@worthrobe/contract';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chip,
  ChipRow,
  DividedCard,
  FieldRow,
  FormTextField,
  ListRow,
  Stack,
  useDebouncedValue,
} from '../../../components';
import { useApiQuery, useIsOnline } from '../../../sync';
import { joinFacts } from '../piece-text';
import { PieceImage } from '../PieceImage';
import type { PieceForm } from './piece-form-schema';

const MIN_SEARCH_LENGTH = 2;
const MAX_PRODUCT_COUNT = 3;
const MAX_BRAND_COUNT = 6;
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CatalogSearch {
  search: string;
  isEnabled: boolean;
  focusProps: { onFocus: () => void; onBlur: () => void };
}

/** Searches for what is typed into a focused field, until `selectedText` fills it. */
function useCatalogSearch(
  form: PieceForm,
  name: 'name' | 'brand',
  selectedText: string,
): CatalogSearch {
  const text = useWatch({ control: form.control, name });
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const search = useDebouncedValue(isFocused ? text.trim().slice(0, LIMITS.maxSearchLength) : '');
  return {
    search,
    isEnabled: isOnline && search.length >= MIN_SEARCH_LENGTH && text !== selectedText,
    focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}

export function NameField({ form }: { form: PieceForm }): ReactElement {
  const [selectedName, setSelectedName] = useState(form.getValues('name'));
  const selectedProductRef = useRef<CatalogProduct | null>(null);
  const { search, isEnabled, focusProps } = useCatalogSearch(form, 'name', selectedName);
  const { data } = useApiQuery(
    'searchProducts',
    { query: { search } },
    { enabled: isEnabled, placeholderData: keepPreviousData },
  );
  const products = isEnabled ? (data?.products.slice(0, MAX_PRODUCT_COUNT) ?? []) : [];

  function selectProduct(product: CatalogProduct): void {
    for (const name of ['brand', 'model', 'colorway', 'styleCode'] as const) {
      // What the catalog lacks keeps the owner's text, but not the text of an earlier suggestion.
      const text = form.getValues(name);
      const ownText = text === selectedProductRef.current?.[name] ? '' : text;
      form.setValue(name, product[name] ?? ownText, SET_OPTIONS);
    }
    const name = product.name.slice(0, LIMITS.maxPieceNameLength);
    form.setValue('name', name, SET_OPTIONS);
    form.setValue('category', product.category, SET_OPTIONS);
    selectedProductRef.current = product;
    setSelectedName(name);
  }

  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What is it?"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('brand')}
        {...focusProps}
      />
      {products.length > 0 ? (
        <DividedCard>
          {products.map((product) => (
            <ListRow
              key={product.id}
              leading={<PieceImage piece={product} size={40} />}
              title={product.name}
              subtitle={joinFacts([product.brand, product.colorway, product.styleCode])}
              trailing={null}
              onPress={() => selectProduct(product)}
            />
          ))}
        </DividedCard>
      ) : null}
    </Stack>
  );
}

interface BrandFieldProps {
  form: PieceForm;
  /** The field beside it. Suggestions span both. */
  children: ReactNode;
}

export function BrandField({ form, children }: BrandFieldProps): ReactElement {
  const [selectedBrand, setSelectedBrand] = useState(form.getValues('brand'));
  const { search, isEnabled, focusProps } = useCatalogSearch(form, 'brand', selectedBrand);
  const { data } = useApiQuery(
    'listBrands',
    { query: { search } },
    { enabled: isEnabled, placeholderData: keepPreviousData },
  );
  const brands = isEnabled ? (data?.brands.slice(0, MAX_BRAND_COUNT) ?? []) : [];

  function selectBrand(brand: string): void {
    form.setValue('brand', brand, SET_OPTIONS);
    setSelectedBrand(brand);
  }

  return (
    <Stack gap="xs">
      <FieldRow>
        <FormTextField
          control={form.control}
          name="brand"
          label="Brand"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('size')}
          {...focusProps}
        />
        {children}
      </FieldRow>
      {brands.length > 0 ? (
        <ChipRow>
          {brands.map((brand) => (
            <Chip key={brand} label={brand} onPress={() => selectBrand(brand)} />
          ))}
        </ChipRow>
      ) : null}
    </Stack>
  );
}
