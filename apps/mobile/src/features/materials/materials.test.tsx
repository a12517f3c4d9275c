import { contract } from '@lectern/core/contract';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { hasKeptEdits } from '@/platform/autosave/kept-edits';
import { serve } from '@/testing/fake-server';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    create() {}
  },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(_folder, name) {
      this.uri = `file:///cache/${name}`;
    }
  },
}));

const asset = {
  id: 'a1',
  filename: "../Şule'nin ödevi 作业.pdf",
  mediaType: 'application/pdf',
  sizeBytes: 2_500_000,
};

async function openEditor(kind = 'document') {
  serve(contract.assets.describe, asset);
  serve(contract.materials.get, {
    id: 'm1',
    courseId: 'c1',
    kind,
    title: 'Slides',
    assetId: asset.id,
    freePreview: false,
  });
  await renderApp('/materials/m1/edit', makeMe('trainer'));
  return screen.findByText('2.4 MB');
}

test('a file is downloaded with the token under a safe name, and then shared', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('404')).mockResolvedValue({});
  const row = await openEditor();

  fireEvent.press(row);
  await screen.findByText('The file could not be downloaded. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();

  fireEvent.press(row);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync.mock.lastCall[0]).toBe("file:///cache/__Şule'nin ödevi 作业.pdf");
  const [address, , { headers }] = File.downloadFileAsync.mock.lastCall;
  expect([address, headers.Authorization]).toEqual([
    '/api/assets/a1',
    expect.stringMatching(/^Bearer ./),
  ]);
});

test('refused access to files offers the settings', async () => {
  getDocumentAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await openEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Replace' }));

  expect(await screen.findByText('Allow files to upload')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a linked video is known by its site, needs https, and goes into its section', async () => {
  const created = serve(contract.materials.create, {});
  await renderApp('/courses/c1/materials/new?kind=link&sectionId=s1', makeMe('trainer'));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'A talk');
  fireEvent.changeText(screen.getByLabelText('Link'), 'http://vimeo.com/1');
  expect(screen.queryByText('It leads to')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Add link' }));
  await screen.findByText('Enter a link that starts with https://.');

  fireEvent.changeText(screen.getByLabelText('Link'), 'https://vimeo.com/1');
  fireEvent.press(screen.getByRole('button', { name: 'Add link' }));

  await screen.findByText('Link added');
  expect(created.map(({ input }) => input)).toEqual([
    { title: 'A talk', url: 'https://vimeo.com/1', kind: 'video', sectionId: 's1' },
  ]);
});

test('a video is replaced from the gallery, and one over 2 GB is refused unsent', async () => {
  const huge = { uri: 'file:///cache/IMG_7.MOV', fileName: null, fileSize: 3 * 1024 ** 3 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [huge] });
  await openEditor('video');

  fireEvent.press(screen.getByRole('button', { name: 'Video from the gallery' }));

  expect(await screen.findByText('IMG_7.MOV')).toBeOnTheScreen();
  expect(await screen.findByText(/The limit is 2 GB/)).toBeOnTheScreen();
  expect(launchImageLibraryAsync.mock.lastCall[0].mediaTypes).toBe('videos');
});

describe('an unsaved page', () => {
  const trainer = makeMe('trainer');
  const page = { id: 'm1', courseId: 'c1', kind: 'page', title: 'Welcome', body: 'Bring a pen.' };
  const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

  async function writeAndRestart(address, changedMeanwhile = {}) {
    serve(contract.materials.get, page);
    await renderApp(address, trainer);
    fireEvent.changeText(await screen.findByLabelText('Text'), 'Bring a laptop.');
    await waitFor(async () => expect(await hasKeptEdits(trainer)).toBe(true));
    cleanup();
    serve(contract.materials.get, { ...page, ...changedMeanwhile });
    await renderApp(address, trainer);
    await screen.findByText('Your unsaved changes are back');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Bring a laptop.');
  }

  test('comes back after a restart, and is saved against the text that it replaced', async () => {
    await writeAndRestart('/materials/m1/edit', { title: 'Hello', body: 'By a colleague.' });
    const updates = serve(contract.materials.update, page);
    await screen.findByDisplayValue('Hello');
    await press('Save');
    await screen.findByText('Saved');
    expect(updates.map(({ input }) => input)).toEqual([
      { body: 'Bring a laptop.', base: { title: 'Hello', body: 'Bring a pen.' } },
    ]);
    expect(await hasKeptEdits(trainer)).toBe(false);
  });

  test.each([
    ['from its notice', '/materials/m1/edit', () => press('Discard them')],
    ['on leaving', '/courses/c1/materials/new', () => act(() => router.replace('/courses'))],
  ])('leaves the device when it is discarded %s', async (_where, address, leave) => {
    await writeAndRestart(address);
    await leave();
    await press('Discard');
    await waitFor(() => expect(screen.queryByDisplayValue('Bring a laptop.')).toBeNull());
    expect(await hasKeptEdits(trainer)).toBe(false);
  });
});
