import { randomUUID } from 'node:crypto';
import type { NewPiece, Piece, User } from '@worthrobe/contract';
import { createDecoder } from 'fast-jwt';
import { getFirstRow } from '../../src/infrastructure/database';
import type { Dependencies } from '../../src/infrastructure/dependencies';
import { findOrCreateAccount, type NewAccount } from '../../src/modules/auth/accounts';
import { createSession } from '../../src/modules/auth/sessions';
import { createAccessToken } from '../../src/modules/auth/tokens';
import { listClosets } from '../../src/modules/closets/queries';
import { runUserWrite, updateUser } from '../../src/modules/users/user-write';
import { createTestClient, type TestClient } from './test-client';

export interface TestAccount extends TestClient {
  user: User;
  /** The id of "My Closet". */
  closetId: string;
  refreshToken: string;
  /** Creates a pair of sneakers in "My Closet", unless `fields` says otherwise. */
  createPiece(fields?: Partial<NewPiece>): Promise<Piece>;
  /** Changes what only an operator or a receipt can. */
  changeUser(changes: Partial<Pick<User, 'role' | 'membership'>>): Promise<void>;
}

export async function createTestAccount(
  dependencies: Dependencies,
  fetchPath: Parameters<typeof createTestClient>[0],
  account: Partial<NewAccount> = {},
): Promise<TestAccount> {
  const user = await findOrCreateAccount(dependencies, {
    email: `${randomUUID()}@example.com`,
    ...account,
  });
  const { id: closetId } = getFirstRow(await listClosets(dependencies.database, user.id));
  const { accessToken, refreshToken } = await createSession(dependencies, user.id);
  const { sid: sessionId } = createDecoder()(accessToken) as { sid: string };
  const claims = { authSubject: user.authSubject, sessionId };
  // A new token for each request keeps the account signed in when a test moves the clock.
  const client = createTestClient(fetchPath, () =>
    createAccessToken(dependencies.config.TOKEN_SECRET, claims, dependencies.clock.now()),
  );

  return {
    ...client,
    user,
    closetId,
    refreshToken,
    createPiece: (fields) =>
      client.call('createPiece', {
        body: { closetId, name: 'Test piece', category: 'sneakers', condition: 'new', ...fields },
      }),
    async changeUser(changes) {
      await runUserWrite(dependencies, user.id, (write) => updateUser(write, changes));
    },
  };
}
