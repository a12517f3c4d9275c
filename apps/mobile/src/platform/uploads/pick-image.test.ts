import { launchImageLibraryAsync } from 'expo-image-picker';
import { errorText } from '../api';
import { pickImage } from './pick-image';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///small.png' }) }),
    }),
  },
}));

const pick = () => pickImage({ maxSide: 512, format: 'png' });

test.each([
  [4000, 3000, [[{ width: 512 }]]],
  [600, 900, [[{ height: 512 }]]],
  [200, 100, []],
])('a picture of %i by %i is shrunk to fit, and never enlarged', async (width, height, calls) => {
  mockResize.mockClear();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ fileName: 'crest.HEIC', width, height }],
  });

  const file = await pick();

  expect(file).toEqual({ uri: 'file:///small.png', name: 'crest.png', mediaType: 'image/png' });
  expect(mockResize.mock.calls).toEqual(calls);
});

test('a refusal asks for access', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pick().catch(errorText)).toBe('Allow files to upload');
});
