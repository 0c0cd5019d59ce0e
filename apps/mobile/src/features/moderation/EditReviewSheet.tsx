import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ButtonRow, Sheet, Text, type SheetController } from '../../components';
import { sourceFormSchema, toSourceFormValues } from '../evidence/source-form';
import { SourcePriceFields } from '../evidence/SourcePriceFields';
import type { Review, ReviewDraft } from './review-drafts';

interface EditReviewSheetProps {
  sheet: SheetController;
  review: Review;
  onSave: (changes: ReviewDraft) => void;
}

export function EditReviewSheet({ sheet, review, onSave }: EditReviewSheetProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(sourceFormSchema),
    values: toSourceFormValues({ ...review, url: review.source.url }),
  });

  const saveChanges = handleSubmit(({ id, url, priceCents, priceDate = null, ...entered }) => {
    if (!priceCents) return setError('price', { message: 'Enter the price.' });
    const isSamePrice = priceCents === review.priceCents && entered.currency === review.currency;
    onSave({ ...entered, priceCents, priceDate, isPriceSeen: review.isPriceSeen && isSamePrice });
    sheet.close();
  });

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={sheet.close} />
      <Button label="Apply" onPress={saveChanges} />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title="Edit before approving" footer={footer}>
      <Text variant="footnote" color="textSecondary" numberOfLines={2}>
        {review.source.title}
      </Text>
      <SourcePriceFields control={control} />
    </Sheet>
  );
}
