import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedCode {
  email: string;
  signInCode: string;
}

export interface SmtpTestServer {
  url: string;
  /** Newest first. */
  receivedCodes: readonly ReceivedCode[];
  close(): Promise<void>;
}

/** Accepts mail on loopback, delivers none, and keeps the sign-in codes. */
export async function startSmtpTestServer(
  onCode?: (receivedCode: ReceivedCode) => void,
): Promise<SmtpTestServer> {
  const receivedCodes: ReceivedCode[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then((message) => {
        const email = session.envelope.rcptTo[0]?.address;
        const signInCode = /^Subject: (\d+)/m.exec(message)?.[1];
        if (email !== undefined && signInCode !== undefined) {
          receivedCodes.unshift({ email, signInCode });
          onCode?.({ email, signInCode });
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedCodes,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
