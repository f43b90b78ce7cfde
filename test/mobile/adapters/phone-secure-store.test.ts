import { phoneSecureStore } from '../../../mobile/src/adapters/phone-secure-store';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

test('a written secret is read back', async () => {
  await phoneSecureStore.writeSecret('unrevoked-tokens', '["token"]');

  expect(await phoneSecureStore.readSecret('unrevoked-tokens')).toBe('["token"]');
});

test('a deleted secret reads as undefined', async () => {
  await phoneSecureStore.writeSecret('session', 'token');

  await phoneSecureStore.deleteSecret('session');

  expect(await phoneSecureStore.readSecret('session')).toBeUndefined();
});
