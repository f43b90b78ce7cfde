import { array, object, string, type InferType } from 'yup';
import type { AppServices } from '../../ports/services';
import { parseStoredJson } from '../../storage/json-file';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';
const INSTALL_MARKER_PATH = 'installed';

const sessionSchema = object({ token: string().required(), userId: string().required() });
const tokensSchema = array(string().required()).required();

export type StoredSession = InferType<typeof sessionSchema>;

export function createSessionStorage({
  secureStore,
  files,
}: Pick<AppServices, 'secureStore' | 'files'>) {
  return {
    /** The iOS keychain outlives an uninstall and files do not, so a session needs the marker file. */
    async readSession(): Promise<StoredSession | undefined> {
      const [marker, session] = await Promise.all([
        files.readText(INSTALL_MARKER_PATH),
        parseStoredJson(secureStore.readSecret(SESSION_KEY), sessionSchema),
      ]);
      return marker === undefined ? undefined : session;
    },

    async writeSession(session: StoredSession): Promise<void> {
      await secureStore.writeSecret(SESSION_KEY, JSON.stringify(session));
      await files.writeFile(INSTALL_MARKER_PATH, '1');
    },

    deleteSession: () => secureStore.deleteSecret(SESSION_KEY),

    /** Tokens of sessions signed out on the phone that the server has not ended yet. */
    async readUnrevokedTokens(): Promise<string[]> {
      return (
        (await parseStoredJson(secureStore.readSecret(UNREVOKED_TOKENS_KEY), tokensSchema)) ?? []
      );
    },

    writeUnrevokedTokens: (tokens: string[]) =>
      secureStore.writeSecret(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
  };
}
