import { zodResolver } from '@hookform/resolvers/zod';
import type { Piece, Source } from '@worthrobe/contract';
import { PRICE_TYPE_BY_LISTING_STATE } from '@worthrobe/valuation';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { describeError, hasErrorCode, NEEDS_CONNECTION_MESSAGE } from '../../api';
import {
  Button,
  Chip,
  ChipRow,
  Field,
  FieldError,
  InlineAlert,
  ListRow,
  Screen,
  Text,
  useDiscardGuard,
} from '../../components';
import { useApiMutation, useIsOnline } from '../../sync';
import { ReadOnlyNotice } from '../closet/ReadOnlyNotice';
import { useIsClosetWritable } from '../closet/use-is-closet-writable';
import { UrlField } from '../link-import/UrlField';
import { parseAmount } from '../money/amount-input';
import { listMarketplaceSearches } from './marketplaces';
import { PagePreview } from './PagePreview';
import { PieceHeading } from './PieceHeading';
import { BLANK_SOURCE_VALUES, sourceFormSchema, toSourceFormValues } from './source-form';
import { SourcePriceFields } from './SourcePriceFields';
import { useLinkExtraction } from './use-link-extraction';
import { useOpenLink } from './use-open-link';

interface SourceFormProps {
  piece: Piece;
  /** The source to edit; without it the form submits a new one. */
  source?: Source;
  actions?: ReactNode;
  onSaved: (source: Source | null) => void;
}

export function SourceForm({ piece, source, actions, onSaved }: SourceFormProps): ReactElement {
  const isOnline = useIsOnline();
  const isWritable = useIsClosetWritable(piece.closetId);
  const openLink = useOpenLink();
  const scrollRef = useRef<ScrollView>(null);
  const { control, handleSubmit, setError, setValue, getFieldState, getValues, formState } =
    useForm({
      resolver: zodResolver(sourceFormSchema),
      defaultValues: source ? toSourceFormValues(source) : BLANK_SOURCE_VALUES,
    });
  const guard = useDiscardGuard(formState.isDirty);
  const { field: urlField, fieldState: urlState } = useController({ control, name: 'url' });
  const [price, currency, priceType] = useWatch({
    control,
    name: ['price', 'currency', 'priceType'],
  });

  const extraction = useLinkExtraction(urlField.value);
  const listing = extraction.status === 'extracted' ? extraction.listing : null;
  const pageCurrency = listing?.currency;
  useEffect(() => {
    const isAmountUntouched = getValues('price') === '' && !getFieldState('currency').isDirty;
    if (pageCurrency && isAmountUntouched) setValue('currency', pageCurrency);
  }, [pageCurrency, getFieldState, getValues, setValue]);

  const showUrlField = (): void => scrollRef.current?.scrollTo({ y: 0 });
  function showError(error: Error): void {
    const isDuplicate = hasErrorCode(error, 'duplicate_source');
    setError(isDuplicate ? 'url' : 'root', { message: describeError(error) });
    if (isDuplicate) showUrlField();
  }
  function finishSaving(submittedSource: Source | null): void {
    guard.allowLeaving();
    onSaved(submittedSource);
  }
  const options = { syncs: true, onError: showError };
  const submit = useApiMutation('submitSource', { ...options, onSuccess: finishSaving });
  const update = useApiMutation('updateSource', {
    ...options,
    onSuccess: () => finishSaving(null),
  });

  const saveSource = handleSubmit(
    ({ url, ...entered }) => {
      if (source) {
        const body = { priceCents: null, priceDate: null, ...entered };
        update.mutate({ params: { sourceId: source.id }, body });
      } else {
        submit.mutate({ params: { pieceId: piece.id }, body: { url, ...entered } });
      }
    },
    (errors) => (errors.url ? showUrlField() : undefined),
  );

  const footer = (
    <>
      <FieldError error={formState.errors.root?.message} />
      <Button
        label={isOnline ? 'Submit for review' : NEEDS_CONNECTION_MESSAGE}
        isLoading={submit.isPending || update.isPending}
        disabled={!isOnline || !isWritable}
        onPress={saveSource}
      />
    </>
  );

  return (
    <Screen
      title={source ? 'Edit source' : 'Submit a source'}
      actions={actions}
      footer={footer}
      scrollRef={scrollRef}
    >
      <ReadOnlyNotice closetId={piece.closetId} />
      <PieceHeading piece={piece} />
      {source ? (
        <ListRow
          isFlush
          role="link"
          icon={ExternalLink}
          title={source.domain}
          subtitle="Open the listing"
          onPress={() => openLink(source.url)}
        />
      ) : (
        <>
          <Field label="Find listings">
            <ChipRow>
              {listMarketplaceSearches(piece).map(({ name, url }) => (
                <Chip
                  key={name}
                  label={name}
                  accessibilityLabel={`Search ${name}`}
                  icon={ExternalLink}
                  onPress={() => openLink(url)}
                />
              ))}
            </ChipRow>
          </Field>
          <UrlField
            label="Link"
            value={urlField.value}
            onChangeText={urlField.onChange}
            error={urlState.error?.message}
          />
          {urlField.value === '' ? (
            <Text variant="footnote" color="textSecondary">
              Only the link is required. We read the rest from the page when we can.
            </Text>
          ) : null}
        </>
      )}
      <PagePreview
        extraction={extraction}
        typed={{
          priceCents: parseAmount(price, currency).cents,
          currency,
          priceType: priceType ?? undefined,
        }}
      />
      <SourcePriceFields
        control={control}
        pagePriceType={listing ? PRICE_TYPE_BY_LISTING_STATE[listing.state] : undefined}
        priceHint={listing?.priceCents ? 'As on the page' : undefined}
      />
      <InlineAlert
        message={
          source
            ? 'An edit returns the source to review. It counts again once it is approved.'
            : "It counts once a moderator approves it, and then helps every owner of this product. A moderator sees the link and the piece's details, never what you paid."
        }
      />
      {guard.element}
    </Screen>
  );
}
