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
  /** Why the last session ended, unless the customer signed out. */
  endReason: 'expired' | 'accountDeleted' | undefined;
}

type SessionManager = Awaited<ReturnType<typeof loadSessionManager>>;

/** Restores the stored session, if any, without a request. */
export async function loadSessionManager(services: AppServices, environment: ApiEnvironment) {
  const storage = createSessionStorage(services);
  const store = createStore<SessionState>(() => ({ session: undefined, endReason: undefined }));

  /** Erases from the phone all that is this customer's, except queued photos after an expiry. */
  async function closeSession(userId: string, endReason: SessionState['endReason']) {
    const directory = getCustomerDirectory(userId);
    store.setState({ session: undefined, endReason });
    await Promise.allSettled([
      storage.deleteSession(),
      endReason === 'expired'
        ? services.files.deleteFile(`${directory}/${CACHE_PATH}`)
        : services.files.deleteDirectory(directory),
      services.fileSharer.deleteSharedFiles(),
      services.push.dismissNotifications(),
    ]);
  }

  async function openSession({ token, userId }: StoredSession): Promise<void> {
    const isCurrent = () => store.getState().session?.credentials.token === token;
    const files = openCustomerFiles(services.files, userId, isCurrent);

    function expireSession(): void {
      if (isCurrent()) void closeSession(userId, 'expired');
    }

    const credentials = { token, onUnauthenticated: expireSession };
    const api = createApiClient(environment, credentials);
    const queryClient = await loadQueryClient(files);
    store.setState({
      session: { userId, credentials, api, files, queryClient },
      endReason: undefined,
    });
  }

  async function signIn(session: StoredSession): Promise<void> {
    await storage.writeSession(session);
    await openSession(session);
  }

  /** Ends on the server the sessions that were signed out here, which also stops their pushes. */
  async function revokeTokens(): Promise<void> {
    for (const token of await storage.readUnrevokedTokens()) {
      const api = createApiClient(environment, { token, onUnauthenticated: ignoreError });
      try {
        await api.callRoute('DELETE /auth/session', {});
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
    const tokens = await storage.readUnrevokedTokens();
    // A full disk must not keep the customer signed in.
    await storage.writeUnrevokedTokens([...tokens, session.credentials.token]).catch(ignoreError);
    await closeSession(session.userId, undefined);
    await revokeTokens().catch(ignoreError);
  }

  async function deleteAccount(): Promise<void> {
    // Read first: the deletion closes the socket, which can expire the session before the reply.
    const { session } = store.getState();
    if (!session) return;
    try {
      await session.api.callRoute('DELETE /me', {});
    } catch (error) {
      // A retry after a lost reply gets 401, and the photos of a deleted account must not stay.
      if (getFailureCode(error) === 'UNAUTHENTICATED')
        await services.files.deleteDirectory(getCustomerDirectory(session.userId));
      throw error;
    }
    await closeSession(session.userId, 'accountDeleted');
  }

  /** Empties the signed-in customer's query cache, in memory and in storage. */
  async function clearCache(): Promise<void> {
    const { session } = store.getState();
    session?.queryClient.clear();
    await session?.files.deleteFile(CACHE_PATH);
  }

  const storedSession = await storage.readSession().catch(ignoreError);
  if (storedSession) await openSession(storedSession);
  return { store, signIn, signOut, deleteAccount, revokeTokens, clearCache };
}

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');
