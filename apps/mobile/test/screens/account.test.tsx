import { screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createFakeApi, FAKE_SIGN_IN_CODE, type FakeApi } from '../fake-api';
import {
  enterText,
  openSetting,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
  signIn,
  waitForSheetsToClose,
} from '../support';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

describe('sign-in', () => {
  it('explains an invalid e-mail address', async () => {
    await renderApp(api, { user: null });
    await enterText('E-mail', 'collector@');
    await pressButton('Sign in');

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  });

  it('says that it needs a connection, without blaming the address', async () => {
    await renderApp(api, { user: null });
    setOnline(false);
    await enterText('E-mail', api.user.email);
    await pressButton('Sign in');

    await screen.findByText('Needs a connection');
    expect(screen.getByLabelText('E-mail').props.accessibilityHint).toBeUndefined();
  });

  it('accepts the right code after a wrong one', async () => {
    await renderApp(api, { user: null });
    await signIn(api.user.email, '000000');
    await screen.findByText(/That code is wrong or has expired/);
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function launchSettings() {
    await renderApp(api);
    await screen.findByText('Add your first piece');
    await pressControl('tab', 'Settings');
  }

  it('applies the chosen appearance', async () => {
    await launchSettings();
    await pressControl('radio', 'Dark');

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content'),
    );
  });

  it('saves the display name', async () => {
    await launchSettings();
    await pressButton(/^Edit display name/);
    await enterText('Display name', 'Sole Shelf');
    await pressButton('Save');

    await waitFor(() => expect(api.state.users[0]?.displayName).toBe('Sole Shelf'));
  });

  it('hides Moderation from a collector', async () => {
    await launchSettings();
    await screen.findByText('Help');

    expect(screen.queryByText('Moderation')).toBeNull();
  });

  it('warns of an unsent change before signing out', async () => {
    await launchSettings();
    setOnline(false);
    await pressControl('radio', 'Dark');
    await pressButton('Sign out');

    expect(await screen.findByText("1 change hasn't been sent")).toBeOnTheScreen();
  });

  it('returns to Welcome after signing out', async () => {
    await launchSettings();
    await pressButton('Sign out');
    await pressButton('Sign out now');
    await waitForSheetsToClose();

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await renderApp(api);
    await openSetting('Delete account');
  });

  it('stays signed in when it fails', async () => {
    api.failEndpoint('deleteAccount', 'service_unavailable');

    await pressButton('Delete permanently');

    expect(await screen.findByText(/The server is unavailable/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    setOnline(false);

    await screen.findByText('Reconnect to delete your account.');
    expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  });
});
