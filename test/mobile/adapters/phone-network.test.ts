import nativeNetwork from 'expo-network/build/ExpoNetwork';
import { AppState } from 'react-native';
import { phoneNetwork } from '../../../mobile/src/adapters/phone-network';
import { waitUntil } from '../../support/wait-until';

jest.mock('expo-network/build/ExpoNetwork', () =>
  Object.assign(new globalThis.expo.NativeModule(), { getNetworkStateAsync: jest.fn() }),
);

async function subscribeInState(initialState) {
  const states = [];
  nativeNetwork.getNetworkStateAsync.mockResolvedValue(initialState);
  const unsubscribe = phoneNetwork.subscribeToState((hasNetwork) => states.push(hasNetwork));
  await waitUntil(() => states.length === 1);
  return { states, unsubscribe };
}

test('the current state is reported, then each change', async () => {
  const { states } = await subscribeInState({ isConnected: false });

  nativeNetwork.emit('onNetworkStateChanged', { isConnected: true });

  expect(states).toEqual([false, true]);
});

test('an unknown state counts as connected', async () => {
  expect((await subscribeInState({})).states).toEqual([true]);
});

test('a change missed in the background is read on return', async () => {
  const { states } = await subscribeInState({ isConnected: false });
  nativeNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');

  expect(await waitUntil(() => states[1])).toBe(true);
});

test('nothing is reported after unsubscribing', async () => {
  const { states, unsubscribe } = await subscribeInState({ isConnected: true });

  unsubscribe();
  nativeNetwork.emit('onNetworkStateChanged', { isConnected: false });

  expect(states).toEqual([true]);
});
