import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ScreenFooter } from '../../src/components';
import { createFakeApi, type FakeApi } from '../fake-api';
import { enterText, pressButton } from '../support';
import { chooseMenuAction, launchPieceDetail, waitForSavedPiece } from '../support/piece-actions';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

describe('sales', () => {
  const launchSoldDetail = () =>
    launchPieceDetail(api, {
      list: 'sold',
      sale: {
        pieceId: api.closet.id,
        salePriceCents: 25_000,
        feesCents: 1000,
        currency: 'USD',
        saleDate: '2026-01-02',
        netUsd: { cents: 24_000, basis: 'same_currency', rateDate: null },
      },
    });

  it('shows the realized result while typing', async () => {
    await launchPieceDetail(api);
    await pressButton('Mark sold');
    await enterText('Sale price', '190');
    await enterText('Fees', '12.50');

    expect(await screen.findByText('−$22.50')).toBeOnTheScreen();
  });

  it('moves the realized result out of the footer at font scale 2', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
    await launchPieceDetail(api);
    await pressButton('Mark sold');
    await enterText('Sale price', '250');
    await screen.findByText('+$50');

    expect(within(screen.UNSAFE_getAllByType(ScreenFooter).at(-1)!).queryByText('+$50')).toBeNull();
  });

  it('edits a sale', async () => {
    await launchSoldDetail();
    await pressButton('Edit sale');
    await enterText('Fees', '20');
    await pressButton('Save sale');

    await waitForSavedPiece(api, {
      sale: { salePriceCents: 25_000, feesCents: 2000, saleDate: '2026-01-02' },
    });
  });

  it('undoes a sale', async () => {
    await launchSoldDetail();
    await chooseMenuAction('Undo sale');
    await screen.findByText('Undo this sale?');
    await pressButton('Undo sale');

    await waitForSavedPiece(api, { list: 'owned', sale: null });
  });
});
