import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { emitNativeEvent } from './fake-native/emit-event';
import { changeConnectivity } from './fake-native/net-info';
import { getServerUrls } from './real-server';
import { fetchSignInCode } from './server-account';

type Role = Parameters<typeof screen.getByRole>[0];

function getOpenModals() {
  return screen.UNSAFE_root.findAll((node) => String(node.type) === 'Modal');
}

export function findOpenSheet(): Promise<typeof screen.root> {
  return waitFor(() => {
    const topModal = getOpenModals().at(-1);
    if (!topModal) throw new Error('No sheet is open');
    return topModal;
  });
}

/** Waits for an enabled control and presses it. An open sheet covers the controls behind it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await waitFor(() => {
    const topModal = getOpenModals().at(-1);
    return (topModal ? within(topModal) : screen).getByRole(role, { name, disabled: false });
  });
  fireEvent.press(control);
}

export const pressButton = (name: string | RegExp): Promise<void> => pressControl('button', name);

export async function openSetting(name: string | RegExp): Promise<void> {
  await pressControl('tab', 'Settings');
  await pressButton(name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForSheetsToClose(): Promise<void> {
  await waitFor(() => expect(getOpenModals().length).toBe(0));
}

/** Android's back button. As on a phone, the top modal receives it instead of the navigator. */
export function pressBackButton(): void {
  const topModal = getOpenModals().at(-1);
  if (topModal) {
    fireEvent(topModal, 'requestClose');
  } else {
    act(() => emitNativeEvent('hardwareBackPress'));
  }
}

export function setOnline(isOnline: boolean): void {
  act(() => changeConnectivity(isOnline));
}

export function setAppState(appState: AppStateStatus): void {
  act(() => emitNativeEvent('appStateDidChange', { app_state: appState }));
}

/** Signs in from the Welcome screen. Without `signInCode`, reads the real server's e-mail. */
export async function signIn(email: string, signInCode?: string): Promise<void> {
  await enterText('E-mail', email);
  await pressButton('Sign in');
  const codeField = await screen.findByLabelText('Sign-in code');
  const code = signInCode ?? (await fetchSignInCode(await getServerUrls(), email));
  fireEvent.changeText(codeField, code);
}
