import { phoneImageEditor } from '../../../mobile/src/adapters/phone-image-editor';

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate: jest.fn(),
}));
const manipulator = jest.requireMock('expo-image-manipulator/src/NativeImageManipulatorModule');

const edit = {
  crop: { x: 1, y: 2, width: 30, height: 40 },
  size: { width: 15, height: 20 },
  clockwiseDegrees: 90,
  format: 'jpeg',
  quality: 0.7,
};

function recordNativeCalls(saveImage) {
  const calls = [];
  const createMethod = (name, getResult) => (argument) => {
    calls.push([name, argument]);
    return getResult?.();
  };
  const image = { saveAsync: createMethod('save', saveImage), release: createMethod('release') };
  manipulator.manipulate.mockReturnValue({
    crop: createMethod('crop'),
    resize: createMethod('resize'),
    rotate: createMethod('rotate'),
    release: createMethod('release'),
    renderAsync: async () => image,
  });
  return calls;
}

test('an edit crops, then resizes, then rotates', async () => {
  const calls = recordNativeCalls(async () => ({ uri: 'file:///edited' }));

  await phoneImageEditor.editImage('file:///photo', edit);

  expect(calls.slice(0, 4)).toEqual([
    ['crop', { originX: 1, originY: 2, width: 30, height: 40 }],
    ['resize', { width: 15, height: 20 }],
    ['rotate', 90],
    ['save', { format: 'jpeg', compress: 0.7 }],
  ]);
});

test('the image and its context are released even when saving fails', async () => {
  const calls = recordNativeCalls(() => Promise.reject(new Error('ENOSPC')));

  await expect(phoneImageEditor.editImage('file:///photo', edit)).rejects.toThrow('ENOSPC');

  expect(calls.filter(([name]) => name === 'release')).toHaveLength(2);
});
