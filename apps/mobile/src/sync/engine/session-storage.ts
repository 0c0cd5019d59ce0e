import { tokenPairSchema, userSchema, type TokenPair } from '@worthrobe/contract';
import { z } from 'zod';
import { parseJson } from '../../api/parse-json';
import type { SecureStorage } from '../../device/secure-storage';
import type { Session } from '../../state/session-store';
import type { KeyValueStorage } from '../key-value-storage';

const SESSION_FORMAT_VERSION = 1;
const TOKENS_KEY = 'tokens';
const USER_KEY = 'user';

const storedUserSchema = z.object({
  formatVersion: z.literal(SESSION_FORMAT_VERSION),
  user: userSchema,
});

interface SessionStorage {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  saveTokens(tokens: TokenPair): Promise<void>;
  eraseSession(): Promise<void>;
}

/** The iOS Keychain outlives an uninstall and the user record does not, so a reinstall signs out. */
export function createSessionStorage(
  secureStorage: SecureStorage,
  storage: KeyValueStorage,
): SessionStorage {
  const saveTokens = (tokens: TokenPair): Promise<void> =>
    secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));

  return {
    async loadSession() {
      const user = parseJson(await storage.getItem(USER_KEY), storedUserSchema)?.user;
      const tokens = parseJson(await secureStorage.getItem(TOKENS_KEY), tokenPairSchema);
      return user && tokens ? { user, tokens } : null;
    },
    async saveSession({ user, tokens }) {
      await saveTokens(tokens);
      await storage.setMany({
        [USER_KEY]: JSON.stringify({ formatVersion: SESSION_FORMAT_VERSION, user }),
      });
    },
    saveTokens,
    async eraseSession() {
      await storage.removeMany([USER_KEY]);
      await secureStorage.removeItem(TOKENS_KEY);
    },
  };
}
