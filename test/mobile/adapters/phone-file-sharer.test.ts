import { File } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { phoneFileSharer } from '../../../mobile/src/adapters/phone-file-sharer';

jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

async function shareCertificate() {
  await phoneFileSharer.shareFile({
    name: 'certificate.pdf',
    mediaType: 'application/pdf',
    content: '%PDF',
  });
  const [uri, options] = nativeSharing.shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

test('the share sheet gets a named file with its media type', async () => {
  const { file, options } = await shareCertificate();

  expect([file.name, await file.text(), options.mimeType]).toEqual([
    'certificate.pdf',
    '%PDF',
    'application/pdf',
  ]);
});

test('shared copies can be deleted', async () => {
  const { file } = await shareCertificate();

  await phoneFileSharer.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
