import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createConnectionStore } from '../../../mobile/src/api/connection';
import { ApiContext, ConnectionContext } from '../../../mobile/src/api/context';
import { usePushRegistration } from '../../../mobile/src/features/push/use-push-registration';
import { ServicesContext } from '../../../mobile/src/ports/services';
import { DeviceStoreContext } from '../../../mobile/src/storage/device-state';

const REGISTRATION = ['PUT /me/push-token', { body: { pushToken: 'token' } }];

async function launchApp({ pushToken, callRoute = jest.fn() }) {
  const push = {
    requestPermission: jest.fn().mockResolvedValue(),
    getToken: jest.fn().mockResolvedValue(pushToken),
  };
  const connection = createConnectionStore();
  const deviceStore = createStore(() => ({ language: 'en' }));
  const wrapper = ({ children }) => (
    <ServicesContext value={{ push }}>
      <DeviceStoreContext value={deviceStore}>
        <ConnectionContext value={connection}>
          <ApiContext value={{ callRoute }}>{children}</ApiContext>
        </ConnectionContext>
      </DeviceStoreContext>
    </ServicesContext>
  );
  const setSocketOpen = (isSocketOpen) => act(async () => connection.setState({ isSocketOpen }));

  renderHook(usePushRegistration, { wrapper });
  await setSocketOpen(false);
  return { push, callRoute, openSocket: () => setSocketOpen(true) };
}

test('notifications allowed later in the settings register without a restart', async () => {
  const { push, callRoute, openSocket } = await launchApp({ pushToken: undefined });

  push.getToken.mockResolvedValue('token');
  await openSocket();

  expect(callRoute.mock.calls).toEqual([REGISTRATION]);
});

test('a refused prompt is not repeated in the same launch', async () => {
  const { push, openSocket } = await launchApp({ pushToken: undefined });

  await openSocket();

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a registered token is not sent again', async () => {
  const { callRoute, openSocket } = await launchApp({ pushToken: 'token' });

  await openSocket();

  expect(callRoute.mock.calls).toEqual([REGISTRATION]);
});

test('a failed registration is retried', async () => {
  const callRoute = jest.fn().mockRejectedValueOnce(new Error('unreachable'));
  const { openSocket } = await launchApp({ pushToken: 'token', callRoute });

  await openSocket();

  expect(callRoute.mock.calls).toEqual([REGISTRATION, REGISTRATION]);
});
