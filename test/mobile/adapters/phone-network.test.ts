import nativeNetwork from 'expo-network/build/ExpoNetwork';
import { AppState } from 'react-native';
import { phoneNetwork } from '../../../mobile/src/adapters/phone-network';

jest.mock('expo-network/build/ExpoNetwork', () =>
  Object.assign(new globalThis.expo.NativeModule(), { getNetworkStateAsync: jest.fn() }),
);
jest.useFakeTimers();

async function subscribeInState(initialState) {
  const states = [];
  nativeNetwork.getNetworkStateAsync.mockResolvedValue(initialState);
  const unsubscribe = phoneNetwork.subscribeToState((hasNetwork) => states.push(hasNetwork));
  await jest.advanceTimersByTimeAsync(0);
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
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([false, true]);
});

test('a network that returns without an event is found within 2 s', async () => {
  const { states } = await subscribeInState({ isConnected: false });
  nativeNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  await jest.advanceTimersByTimeAsync(2000);

  expect(states).toEqual([false, true]);
});

test('a connected phone is not polled', async () => {
  const { states } = await subscribeInState({ isConnected: true });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(states).toEqual([true]);
});

test('nothing is reported after unsubscribing', async () => {
  const { states, unsubscribe } = await subscribeInState({ isConnected: true });

  unsubscribe();
  nativeNetwork.emit('onNetworkStateChanged', { isConnected: false });

  expect(states).toEqual([true]);
});
