import { randomUUID } from 'node:crypto';
import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Pressable, Text, TextInput, View } from 'react-native';
import { RootStack } from '../src/navigation/RootStack';
import { COLORS, TONE_COLORS, type ColorName } from '../src/theme';
import { addAccount, createFakeApi } from './fake-api';
import { buildClosetHistory, buildSnapshot, getFakeHistory } from './fake-api/handlers/history';
import { pressButton, renderApp } from './support';
import { auditAccessibility } from './support/accessibility-audit';

function createPopulatedApi() {
  const api = createFakeApi({ role: 'moderator', membership: 'member' });
  const { id: pieceId } = api.addPiece({ purchasePriceCents: 20_000, notes: 'Boxed' }, [
    { priceCents: 25_000 },
    { priceCents: 30_000, priceConfirmed: false },
    { match: 'similar', matchReason: 'Another colorway' },
    { origin: 'user', status: 'pending' },
  ]);
  const { closet: publicCloset } = addAccount(api.state, { email: 'other@example.com' });
  publicCloset.visibility = 'public';
  api.addPiece({ closetId: publicCloset.id, name: 'Green diver' }, [{}]);
  getFakeHistory(api.state).closetHistory = buildClosetHistory([
    buildSnapshot('2026-01-04', 25_000),
    buildSnapshot('2026-01-05', 27_500),
  ]);

  const paramsByRoute: Record<string, object> = {
    SignInCode: { email: api.user.email },
    PhotoViewer: { photoKeys: [randomUUID()], initialIndex: 0 },
    CatalogSearch: { context: {} },
    PublicCloset: { closetId: publicCloset.id },
    PrivacyPreview: { closetId: api.closet.id },
  };
  return { api, getParams: (routeName: string) => paramsByRoute[routeName] ?? { pieceId } };
}

function navigate(routeName: string, params: object): void {
  const [node] = screen.UNSAFE_root.findAll(
    ({ props }) => props.navigation?.navigate && props.route,
  );
  const navigation: NavigationProp<ParamListBase> = node!.props.navigation;
  act(() => navigation.navigate(routeName, params));
}

async function waitUntilLoaded(): Promise<void> {
  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText(/^Loading/)).toEqual([]);
  });
}

async function expectAccessibleAtFontScales(): Promise<void> {
  for (const fontScale of [1, 2]) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    await waitUntilLoaded();
    const { controlCount, defects } = auditAccessibility();
    expect(defects).toEqual([]);
    expect(controlCount).toBeGreaterThan(0);
  }
}

async function launchSignedIn() {
  const { api, getParams } = createPopulatedApi();
  await renderApp(api);
  await screen.findByText('1 of 1 pieces valued');
  return getParams;
}

// The cases come from the navigator, so a new screen cannot be missed.
const { SignedIn, SignedOut } = RootStack.config.groups;
const { Tabs, ...stackScreens } = SignedIn.screens;

describe('every control has a role, a name and a 44-point target, at font scales 1 and 2', () => {
  it.each(Object.keys(SignedOut.screens))('%s', async (routeName) => {
    const { api, getParams } = createPopulatedApi();
    await renderApp(api, { user: null });
    await screen.findByLabelText('E-mail');
    navigate(routeName, getParams(routeName));

    await expectAccessibleAtFontScales();
  });

  it.each(Object.keys(Tabs.config.screens))('%s', async (routeName) => {
    await launchSignedIn();
    navigate('Tabs', { screen: routeName });
    await waitFor(() => expect(screen.getByLabelText(routeName)).toBeSelected());

    await expectAccessibleAtFontScales();
  });

  it.each(Object.keys(stackScreens))('%s', async (routeName) => {
    const getParams = await launchSignedIn();
    navigate(routeName, getParams(routeName));
    await screen.findByLabelText('Back');

    await expectAccessibleAtFontScales();
  });

  it('a sheet', async () => {
    await launchSignedIn();
    await pressButton('Add a piece');
    await screen.findByText('Enter by hand');

    await expectAccessibleAtFontScales();
  });
});

it('the audit reports each kind of defect', () => {
  render(
    <View accessible>
      <Pressable onPress={() => {}} />
      <TextInput allowFontScaling={false} style={{ minHeight: 44, flex: 1 }} />
      <Text>Not a control</Text>
    </View>,
  );

  expect(auditAccessibility().defects).toEqual([
    'View "" has no role',
    'View "" has no name',
    'View "" is inside another accessible element',
    'View "" is smaller than 44 points',
    'TextInput "" has no name',
    'TextInput "" is inside another accessible element',
    'TextInput "" ignores the font scale',
  ]);
});

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'accentText',
  'success',
  'danger',
  'warning',
];
const SURFACE_COLORS: ColorName[] = ['background', 'surface', 'surfaceVariant'];
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...[TONE_COLORS.accent, TONE_COLORS.warning, TONE_COLORS.danger].flatMap(
    ({ text, background }): [ColorName, ColorName][] => [
      [text, background],
      ['text', background],
      ['textSecondary', background],
    ],
  ),
  ['onAccent', 'accent'],
];

describe.each(['dark', 'light'] as const)('contrast in the %s theme', (colorScheme) => {
  it.each(COLOR_PAIRS)('%s on %s is at least 4.5', (text, background) => {
    const luminances = [text, background].map(
      (name) => getLuminance(COLORS[colorScheme][name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
