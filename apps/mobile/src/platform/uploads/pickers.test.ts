import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { pickDocuments, pickPhotos } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let uri = source;
      return {
        resize: (size) => (uri += JSON.stringify(size)),
        renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
      };
    },
  },
}));

test('documents keep their order, and a video without a type is still a video', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///1', name: 'Slides.pdf', mimeType: 'application/pdf', size: 10 },
      { uri: 'file:///2', name: 'IMG_0412.MOV', size: 20 },
    ],
  });

  expect(await pickDocuments({ multiple: true })).toEqual([
    { uri: 'file:///1', name: 'Slides.pdf', mediaType: 'application/pdf', sizeBytes: 10 },
    { uri: 'file:///2', name: 'IMG_0412.MOV', mediaType: 'video/quicktime', sizeBytes: 20 },
  ]);
});

test('closing the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocuments({ videosOnly: true })).toEqual([]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: ['video/*'] }));
});

test('several photos are shrunk to JPEG, in their order', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'a', fileName: 'IMG_1.HEIC', width: 3024, height: 4032 },
      { uri: 'b', fileName: 'IMG_2.png', width: 800, height: 600 },
    ],
  });

  expect(await pickPhotos({ source: 'library' })).toEqual([
    { uri: 'a{"height":2000}', name: 'IMG_1.jpeg', mediaType: 'image/jpeg' },
    { uri: 'b', name: 'IMG_2.jpeg', mediaType: 'image/jpeg' },
  ]);
});

test('refused access says so, and leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockRejectedValue(new Error('Permission Denial: opening provider'));

  for (const pick of [() => pickPhotos({ source: 'camera' }), pickDocuments]) {
    const refusal = await pick().catch((error) => error);
    expect(refusal.message).toBe('Allow files to upload');
    refusal.remedy.onPress();
  }
  expect(openSettings).toHaveBeenCalledTimes(2);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
