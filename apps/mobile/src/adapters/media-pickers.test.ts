import { ImageManipulator } from 'expo-image-manipulator';

import { createMediaPickers } from './media-pickers';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function convertPhoto(size) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted' }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const store = {
    getUri: () => 'file:///original',
    importFile: async (uri, file) => ({ uri, ...file }),
  };
  const file = await createMediaPickers(store).convertToJpeg({ name: 'IMG_1.HEIC' });
  return { file, saveAsync, resize: context.resize };
}

test('a HEIC photo is saved and named as a JPEG', async () => {
  const { file, saveAsync } = await convertPhoto({ width: 3024, height: 4032 });

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(file).toEqual({ uri: 'file:///converted', name: 'IMG_1.jpg', mime: 'image/jpeg' });
});

test.each([
  [3024, 4032, 1800],
  [4032, 3024, 2400],
  [800, 600, 800],
])('a photo of %d by %d becomes %d wide', async (width, height, expectedWidth) => {
  const { resize } = await convertPhoto({ width, height });

  expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});
