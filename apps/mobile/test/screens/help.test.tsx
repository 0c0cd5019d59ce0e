import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../fake-api';
import { openSetting, pressButton, pressControl, renderApp } from '../support';

describe('Help', () => {
  it('expands an answer', async () => {
    await renderApp(createFakeApi());
    await openSetting(/^Help/);
    await pressButton('How is an estimate worked out?');
    expect(await screen.findByText(/^It is the median/)).toBeOnTheScreen();
  });

  it("writes to the operator's address", async () => {
    const api = createFakeApi();
    api.handlers.getServerInfo = () => ({
      supportEmail: 'help@example.com',
      termsUrl: null,
      privacyUrl: null,
    });
    await renderApp(api);
    await openSetting(/^Help/);
    await pressControl('link', /^Contact support/);
    expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
  });
});
