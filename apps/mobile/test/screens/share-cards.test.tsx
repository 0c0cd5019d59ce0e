import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { cardStyleSchema } from '@worthrobe/contract';
import { Text } from 'react-native';
import type { Device, ImageViewProps } from '../../src/device';
import { CARD_STYLES } from '../../src/features/share-cards/card-styles';
import { createFakeApi } from '../fake-api';
import { pressButton, pressControl, renderApp, setOnline } from '../support';

async function openBuilder(api = createFakeApi(), ImageView?: Device['ImageView']) {
  const photoKeys = ImageView ? [randomUUID()] : [];
  api.addPiece({ name: 'Green diver', purchasePriceCents: 40_000, photoKeys }, [
    { priceCents: 30_000, priceConfirmed: false },
  ]);
  const { device } = await renderApp(api, { ImageView });
  await pressButton(/^Green diver,/);
  await pressButton('Share card');
  return { api, device };
}

/** Never loads until a test calls its `onLoad`. */
function PendingImageView(_props: ImageViewProps) {
  return null;
}

const getPreview = () => within(screen.getByLabelText(/^Card preview/));

describe('every card style', () => {
  it.each(cardStyleSchema.options)(
    '%s shows the figures, the labels and the disclaimer at a fixed font scale',
    async (style) => {
      await openBuilder(createFakeApi({ membership: 'member' }));

      await pressButton(CARD_STYLES[style].label);

      const texts = getPreview()
        .UNSAFE_getAllByType(Text)
        .filter(({ props }) => props.allowFontScaling === false);
      expect(texts.map(({ props }) => props.children)).toEqual(
        expect.arrayContaining([
          '$400',
          '$300',
          '−$100',
          'Limited evidence',
          'Unconfirmed price',
          'estimated, not realized',
        ]),
      );
    },
  );
});

describe('the share card builder', () => {
  it('records the options of the shared card', async () => {
    const { api, device } = await openBuilder();
    await pressControl('radio', 'Whole closet');
    await pressButton('Receipt');
    await pressControl('radio', 'Navy');

    await pressButton('Share');
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());

    expect(api.getRequests('createShareCard')).toMatchObject([
      {
        body: {
          scope: 'closet',
          targetId: api.closet.id,
          style: 'receipt',
          background: 'navy',
          unit: 'usd',
        },
      },
    ]);
  });

  it('shares a 1,080 px card while offline', async () => {
    const { device } = await openBuilder();
    setOnline(false);

    await pressButton('Share');
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());

    expect(device.viewCapture.capturePng.mock.calls[0]?.[1]).toEqual({ width: 1080, height: 1350 });
  });

  it('says offline that recording the card needs a connection', async () => {
    await openBuilder();

    setOnline(false);

    expect(await screen.findByText(/^Needs a connection to be recorded/)).toBeOnTheScreen();
  });

  it('captures the card only after its photo has loaded', async () => {
    const { device } = await openBuilder(createFakeApi(), PendingImageView);
    await pressButton('Share');
    await screen.findByRole('button', { name: 'Share', busy: true });
    expect(device.viewCapture.capturePng).not.toHaveBeenCalled();

    act(() => getPreview().UNSAFE_getByType(PendingImageView).props.onLoad());

    await waitFor(() => expect(device.viewCapture.capturePng).toHaveBeenCalledTimes(1));
  });

  it('leads from a locked style to the paywall', async () => {
    await openBuilder();
    await pressButton('Gallery, for members');

    await pressButton('Unlock with membership');

    expect(await screen.findByRole('heading', { name: 'Membership' })).toBeOnTheScreen();
  });

  it('shares nothing when the server refuses the style', async () => {
    const { api, device } = await openBuilder();
    api.failEndpoint('createShareCard', 'membership_required');

    await pressButton('Share');
    await screen.findByRole('heading', { name: 'Membership' });

    expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('says so when the capture fails', async () => {
    const { device } = await openBuilder();
    device.viewCapture.capturePng.mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Share');

    expect(await screen.findByText("Couldn't share the card. Try again.")).toBeOnTheScreen();
  });
});
