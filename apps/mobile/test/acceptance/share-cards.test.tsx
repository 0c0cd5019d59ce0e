import { screen, waitFor, within } from '@testing-library/react-native';
import {
  CAPTURED_IMAGE_URI,
  createServerAccount,
  pressButton,
  pressControl,
  renderAppWithServer,
} from '../support';
import { addApprovedSource } from '../support/approved-sources';

async function buildPercentCard() {
  const account = await createServerAccount();
  const moderator = await createServerAccount({ role: 'moderator' });
  const { id: pieceId } = await account.createPiece({
    name: 'Court sneaker',
    purchasePriceCents: 20_000,
  });
  await addApprovedSource({ account, moderator, pieceId }, { priceCents: 28_000 });
  const { device } = await renderAppWithServer(account);
  await pressButton(/^Court sneaker,/);
  await pressButton('Share card');
  await pressControl('radio', 'Percent');
  return device;
}

describe('Acceptance 9: Cards keep the disclaimer', () => {
  it('previews paid, estimate, percent and the disclaimer', async () => {
    await buildPercentCard();

    const preview = within(screen.getByLabelText(/^Card preview/));

    expect(preview.getByText('$200')).toBeOnTheScreen();
    expect(preview.getByText('$280')).toBeOnTheScreen();
    expect(preview.getByText('+40.0%')).toBeOnTheScreen();
    expect(preview.getByText('estimated, not realized')).toBeOnTheScreen();
  });

  it('opens the share sheet with the PNG', async () => {
    const device = await buildPercentCard();

    await pressButton('Share');

    await waitFor(() =>
      expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
        uri: CAPTURED_IMAGE_URI,
        mimeType: 'image/png',
        fileName: 'worthrobe-card.png',
      }),
    );
  });
});
