import { sendJson } from '../../../mobile/src/api/send-json';
import { loadRuntime } from '../../../mobile/src/shell/load-runtime';
import { watchConnection } from '../../../mobile/src/shell/watch-connection';
import { createMemoryServices } from '../../fakes/memory-services';
import { buildRefusal, buildSuccess } from '../../fakes/raw-responses';

jest.mock('../../../mobile/src/api/send-json', () => ({ sendJson: jest.fn() }));
jest.useFakeTimers();

let services;
let sessionManager;
let session;

beforeEach(async () => {
  sendJson.mockReset().mockRejectedValue(new TypeError('Network request failed'));
  services = createMemoryServices();
  ({ sessionManager } = await loadRuntime(services));
  await sessionManager.signIn({ token: 'first-token', userId: 'asha' });
  ({ session } = sessionManager.store.getState());
  await session.files.writeFile('photo.jpg', 'bytes');
  session.queryClient.setQueryData(['home'], {});
  await jest.runAllTimersAsync();
});

function listCustomerFiles() {
  return [...services.storedFiles.keys()].filter((path) => path.startsWith('customers/'));
}

describe('signing out offline', () => {
  test('erases the cache, queued photos, shared files and shown notifications', async () => {
    expect(listCustomerFiles()).toHaveLength(2);
    await sessionManager.signOut();
    expect(listCustomerFiles()).toEqual([]);
    expect(services.fileSharer.deleteSharedFiles).toHaveBeenCalled();
    expect(services.push.dismissNotifications).toHaveBeenCalled();
  });

  test('keeps a late response from being saved', async () => {
    await sessionManager.signOut();
    session.queryClient.setQueryData(['profile'], { name: 'Asha' });
    await jest.runAllTimersAsync();
    expect(listCustomerFiles()).toEqual([]);
  });

  test('lasts through a restart, even when the secure store takes no write', async () => {
    services.secureStore.writeSecret = () => Promise.reject(new Error('No space left on device'));
    await sessionManager.signOut();
    expect((await loadRuntime(services)).sessionManager.store.getState().session).toBeUndefined();
  });

  test('revokes the token once, at the next launch with a network', async () => {
    await sessionManager.signOut();
    sendJson.mockReset().mockResolvedValue(buildSuccess());
    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      watchConnection(await loadRuntime(services));
      await jest.runAllTimersAsync();
    }
    expect(sendJson.mock.calls.map(([request]) => request)).toMatchObject([
      { method: 'DELETE', headers: { authorization: 'Bearer first-token' } },
    ]);
  });
});

test('a 401 keeps queued photos and nothing else', () => {
  session.credentials.onUnauthenticated();
  expect(listCustomerFiles()).toEqual(['customers/asha/photo.jpg']);
});

test("a late 401 for the previous customer leaves the next one's session open", async () => {
  await sessionManager.signOut();
  await sessionManager.signIn({ token: 'second-token', userId: 'ravi' });
  session.credentials.onUnauthenticated();
  expect(sessionManager.store.getState().session.userId).toBe('ravi');
});

describe('deleting the account', () => {
  test('erases queued photos although the socket closed before the reply', async () => {
    sendJson.mockImplementation(async () => {
      session.credentials.onUnauthenticated();
      return buildSuccess();
    });
    await sessionManager.deleteAccount();
    expect(listCustomerFiles()).toEqual([]);
    expect(sessionManager.store.getState().endReason).toBe('accountDeleted');
  });

  test('erases queued photos when a retry gets 401', async () => {
    sendJson.mockResolvedValue(buildRefusal('UNAUTHENTICATED'));
    await expect(sessionManager.deleteAccount()).rejects.toThrow('UNAUTHENTICATED');
    expect(listCustomerFiles()).toEqual([]);
  });

  test('erases nothing when the server refuses', async () => {
    sendJson.mockResolvedValue(buildRefusal('DELETION_BLOCKED_BY_PAYMENT'));
    await expect(sessionManager.deleteAccount()).rejects.toThrow('DELETION_BLOCKED_BY_PAYMENT');
    expect(listCustomerFiles()).toHaveLength(2);
  });
});
