import { useNavigation } from '@react-navigation/native';
import type { PieceChanges } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import type { ListedPrice } from '../pieces/form/PurchaseFields';
import { createListingPrefill, createSuggestionPrefill } from './link-prefill';
import type { LinkImportState } from './use-link-import';

interface LinkActionsProps {
  state: LinkImportState;
  onRead: () => void;
  onCancel: () => void;
}

export function LinkActions({ state, onRead, onCancel }: LinkActionsProps): ReactElement {
  const navigation = useNavigation();

  function openPieceForm(prefill: PieceChanges, listedPrice?: ListedPrice): void {
    navigation.navigate('PieceForm', { prefill, listedPrice });
  }

  switch (state.status) {
    case 'editing':
      return (
        <>
          <Button label="Read link" onPress={onRead} />
          <Button label="Enter by hand" variant="secondary" onPress={() => openPieceForm({})} />
        </>
      );
    case 'loading':
      return <Button label="Cancel" variant="secondary" onPress={onCancel} />;
    case 'extracted': {
      const { priceCents: cents, currency } = state.listing;
      const listedPrice = cents === null || currency === null ? undefined : { cents, currency };
      const prefill = createListingPrefill(state.url, state.listing, state.photoKey);
      return <Button label="Continue" onPress={() => openPieceForm(prefill, listedPrice)} />;
    }
    case 'failed': {
      const prefill = createSuggestionPrefill(state.url, state.suggestion);
      return <Button label="Enter by hand" onPress={() => openPieceForm(prefill)} />;
    }
    case 'error':
      return (
        <Button label="Enter by hand" onPress={() => openPieceForm({ sourceUrl: state.url })} />
      );
  }
}
