import { LIMITS, type Piece } from '@worthrobe/contract';
import { CATEGORY_LABELS, CONDITION_LABELS } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import {
  createOptions,
  FieldRow,
  FormSelectField,
  FormTextField,
  SegmentedControl,
  Stack,
} from '../../../components';
import { useBreakpoints } from '../../../theme';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { LIST_LABELS } from '../piece-text';
import { BrandField, NameField } from './CatalogFields';
import { MoreFields } from './MoreFields';
import type { PieceForm } from './piece-form-schema';
import { PurchaseFields, type ListedPrice } from './PurchaseFields';

const LIST_OPTIONS = createOptions({ owned: LIST_LABELS.owned, wishlist: LIST_LABELS.wishlist });
const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
const CONDITION_OPTIONS = createOptions(CONDITION_LABELS);
const PURCHASE_FIELD_NAMES = ['price', 'usdValue', 'purchaseDate'] as const;

interface PieceFormFieldsProps {
  form: PieceForm;
  /** The piece being edited. */
  piece: Piece | undefined;
  listedPrice: ListedPrice | undefined;
}

export function PieceFormFields({ form, piece, listedPrice }: PieceFormFieldsProps): ReactElement {
  const { control } = form;
  const photoKeys = useController({ control, name: 'photoKeys' }).field;
  const list = useController({ control, name: 'list' }).field;
  const { errors } = useFormState({ control, name: PURCHASE_FIELD_NAMES });
  const hasPurchaseError = PURCHASE_FIELD_NAMES.some((name) => errors[name] !== undefined);
  // On a small phone the photos follow the fields, so that the price needs no scrolling.
  const { isNarrow } = useBreakpoints();
  const photoStrip = <PhotoStrip photoKeys={photoKeys.value} onChange={photoKeys.onChange} />;

  return (
    <Stack gap="xl">
      <Stack gap="lg">
        {isNarrow ? null : photoStrip}
        {piece?.list === 'sold' ? null : (
          <SegmentedControl
            label="List"
            options={LIST_OPTIONS}
            value={list.value}
            onChange={list.onChange}
          />
        )}
        <NameField form={form} />
        <BrandField form={form}>
          <FormTextField
            control={control}
            name="size"
            label="Size"
            autoCorrect={false}
            returnKeyType="done"
          />
        </BrandField>
        <FieldRow>
          <FormSelectField
            control={control}
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
          <FormSelectField
            control={control}
            name="condition"
            label="Condition"
            options={CONDITION_OPTIONS}
          />
        </FieldRow>
        {list.value === 'owned' || hasPurchaseError ? (
          <PurchaseFields form={form} piece={piece} listedPrice={listedPrice} />
        ) : null}
        <FormTextField
          control={control}
          name="styleCode"
          label="Style code"
          hint="Or reference number, for exact matches"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        {isNarrow ? photoStrip : null}
      </Stack>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint={`Only you see them. Up to ${LIMITS.maxNotesLength} characters.`}
        multiline
        scrollEnabled={false}
      />
      <MoreFields form={form} />
    </Stack>
  );
}
