import { Linking, Share } from 'react-native';
import { phoneLauncher } from '../../../mobile/src/adapters/phone-launcher';

test.each([
  ['+91 20 0000-0101', 'tel:+912000000101'],
  ['*#06#', 'tel:06'],
])('dialling %s opens %s', async (number, expectedUrl) => {
  await phoneLauncher.dialNumber(number);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('dialling rejects on a device with no dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(phoneLauncher.dialNumber('112')).rejects.toThrow('Unable to open URL');
});

test('text is shared as the message, which both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneLauncher.shareText('Near Lonavala');

  expect(share).toHaveBeenCalledWith({ message: 'Near Lonavala' });
});

test('the link that launched the app is reported', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tarang://BookingDetail/1');

  expect(await new Promise((resolve) => phoneLauncher.subscribeToLinks(resolve))).toBe(
    'tarang://BookingDetail/1',
  );
});
