import { Hono } from 'hono';
import { html } from 'hono/html';
import type { SmtpTestServer } from './smtp-test-server';

const MAX_SHOWN_CODE_COUNT = 20;

export function createInboxApp({ receivedCodes }: SmtpTestServer): Hono {
  const app = new Hono();
  app.get('/legal/:page', (context) =>
    context.text("A deployed server links to its operator's pages: set TERMS_URL and PRIVACY_URL."),
  );
  return app.get('/', (context) => {
    const items = receivedCodes
      .slice(0, MAX_SHOWN_CODE_COUNT)
      .map(({ email, signInCode }) => html`<p><code>${signInCode}</code> ${email}</p>`);
    return context.html(
      html`<!doctype html>
        <html lang="en">
          <meta name="viewport" content="width=device-width" />
          <meta name="color-scheme" content="light dark" />
          <meta http-equiv="refresh" content="5" />
          <title>Worthrobe sign-in codes</title>
          <style>
            body {
              font-family: system-ui;
              margin: 2rem;
            }
            code {
              font-size: 1.5rem;
              user-select: all;
            }
          </style>
          <h1>Sign-in codes</h1>
          ${items.length > 0 ? items : html`<p>Ask for a code in the app, and it appears here.</p>`}
        </html>`,
    );
  });
}
