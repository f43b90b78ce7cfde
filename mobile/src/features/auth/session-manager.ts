import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import {
  createApiClient,
  type ApiClient,
  type ApiEnvironment,
  type Credentials,
} from '../../api/create-api-client';
import { getFailureCode } from '../../api/failure';
import { CACHE_PATH, loadQueryClient } from '../../api/query-client';
import { createRequiredContext } from '../../lib/create-required-context';
import { ignoreError } from '../../lib/ignore-error';
import type { FileStore } from '../../ports/file-store';
import type { AppServices } from '../../ports/services';
import { getCustomerDirectory, openCustomerFiles } from '../../storage/customer-files';
import { createSessionStorage, type StoredSession } from './session-storage';

/** Everything that belongs to the signed-in customer and ends with the session. */
export interface Session {
  userId: string;
  credentials: Credentials;
  api: ApiClient;
  files: FileStore;
  queryClient: QueryClient;
}

interface SessionState {
  session: Session | undefined;
  /** The server ended the last session; the customer did not sign out. */
  hasExpired: boolean;
}

export type SessionManager = Awaited<ReturnType<typeof loadSessionManager>>;

/** Restores the stored session, if any, without a request. */
export async function loadSessionManager(services: AppServices, environment: ApiEnvironment) {
  const storage = createSessionStorage(services);
  const store = createStore<SessionState>(() => ({ session: undefined, hasExpired: false }));

  async function openSession({ token, userId }: StoredSession): Promise<void> {
    const isCurrent = () => store.getState().session?.credentials.token === token;
    const files = openCustomerFiles(services.files, userId, isCurrent);

    /** Drops the cache, and keeps queued photos for this customer's next sign-in. */
    function expireSession(): void {
      if (!isCurrent()) return;
      store.setState({ session: undefined, hasExpired: true });
      Promise.all([storage.deleteSession(), files.deleteFile(CACHE_PATH)]).catch(ignoreError);
    }

    const credentials = { token, onUnauthenticated: expireSession };
    const api = createApiClient(environment, credentials);
    const queryClient = await loadQueryClient(files);
    store.setState({
      session: { userId, credentials, api, files, queryClient },
      hasExpired: false,
    });
  }

  async function signIn(session: StoredSession): Promise<void> {
    await storage.writeSession(session);
    await openSession(session);
  }

  /** Ends on the server the sessions that were signed out here, which also stops their pushes. */
  async function revokeTokens(): Promise<void> {
    for (const token of await storage.readUnrevokedTokens()) {
      try {
        await createApiClient(environment, { token, onUnauthenticated: ignoreError }).callRoute(
          'DELETE /auth/session',
          {},
        );
      } catch (error) {
        if (getFailureCode(error) !== 'UNAUTHENTICATED') return;
      }
      const tokens = await storage.readUnrevokedTokens();
      await storage.writeUnrevokedTokens(tokens.filter((other) => other !== token));
    }
  }

  /** Works offline: the phone is wiped now, and the server is told when it can be reached. */
  async function signOut(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    await storage.writeUnrevokedTokens([
      ...(await storage.readUnrevokedTokens()),
      session.credentials.token,
    ]);
    await storage.deleteSession();
    store.setState({ session: undefined, hasExpired: false });
    await Promise.allSettled([
      services.files.deleteDirectory(getCustomerDirectory(session.userId)),
      services.fileSharer.deleteSharedFiles(),
      services.push.dismissNotifications(),
      revokeTokens(),
    ]);
  }

  const storedSession = await storage.readSession().catch(ignoreError);
  if (storedSession) await openSession(storedSession);
  return { store, signIn, signOut, revokeTokens };
}

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');
