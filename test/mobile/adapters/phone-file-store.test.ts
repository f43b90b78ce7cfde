import { File } from 'expo-file-system';
import { phoneFileStore } from '../../../mobile/src/adapters/phone-file-store';

afterEach(() => jest.restoreAllMocks());

test('text is written into directories that do not exist yet', async () => {
  await phoneFileStore.writeFile('customers/a/cache.json', '{"name":"मीरा"}');

  expect(await phoneFileStore.readText('customers/a/cache.json')).toBe('{"name":"मीरा"}');
});

test('a second write replaces the bytes of the first', async () => {
  await phoneFileStore.writeFile('photo.jpg', new Uint8Array([1, 2, 3]));

  await phoneFileStore.writeFile('photo.jpg', new Uint8Array([255]));

  expect([...(await phoneFileStore.readBytes('photo.jpg'))]).toEqual([255]);
});

test('a failed write leaves the previous content', async () => {
  await phoneFileStore.writeFile('queue.json', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(phoneFileStore.writeFile('queue.json', 'next')).rejects.toThrow('No space');

  expect(await phoneFileStore.readText('queue.json')).toBe('previous');
});

test("deleting one customer's directory leaves another's", async () => {
  const paths = ['customers/b/uploads/queue.json', 'customers/c/uploads/queue.json'];
  for (const path of paths) await phoneFileStore.writeFile(path, '[]');

  await phoneFileStore.deleteDirectory('customers/b');

  expect(await Promise.all(paths.map(phoneFileStore.readText))).toEqual([undefined, '[]']);
});

test.each(['readText', 'readBytes', 'deleteFile', 'deleteDirectory'])(
  '%s accepts a missing path',
  async (method) => {
    await expect(phoneFileStore[method]('missing/path')).resolves.toBeUndefined();
  },
);
