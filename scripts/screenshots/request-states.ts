import type { SceneContext } from './scene';

interface RequestStatesOptions {
  name: string;
  /** Matches the requests that the screen needs before it shows anything. */
  urlPattern: string | RegExp;
  openScreen: () => Promise<unknown>;
}

export const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { error: { code: 'internal_error', message: 'Injected by a scene' } },
};

/** Captures a screen while it loads, after a server error and offline, and then lets it load. */
export async function captureRequestStates(
  { page, pressButton, capture }: SceneContext,
  { name, urlPattern, openScreen }: RequestStatesOptions,
): Promise<void> {
  let releaseResponses = (): void => {};
  const release = new Promise<void>((resolve) => (releaseResponses = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.fulfill(SERVER_ERROR_RESPONSE)));
  await openScreen();
  await capture(`${name}-loading`);

  releaseResponses();
  await pressButton('Try again');
  await page.getByText("That didn't load").waitFor();
  await capture(`${name}-failed`);

  await page.unroute(urlPattern);
  await page.context().setOffline(true);
  await pressButton('Try again');
  await page.getByText('Needs a connection').last().waitFor();
  await capture(`${name}-offline`);
  await page.context().setOffline(false);
}
