import { contract } from '@lectern/core/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { signOut } from '@/platform/sign-in';
import { makeCourse } from '@/testing/courses';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe, signInAs } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { findKept, keepFile } from './kept-files';

const mockDisk = new Map();

jest.mock('./pdf/browser/pdf-document', () => ({ __esModule: true, default: 'PdfDocument' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    contents = () => [...mockDisk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.contents().length > 0;
    }
    create() {}
    delete = () => this.contents().forEach((uri) => mockDisk.delete(uri));
  }
  class File extends Entry {
    static downloadFileAsync = jest.fn();
    move(place) {
      mockDisk.set(place.uri, mockDisk.get(this.uri));
      this.delete();
    }
    open() {
      const bytes = Buffer.from(mockDisk.get(this.uri));
      const readBytes = (length) => bytes.subarray(handle.offset, handle.offset + length);
      const handle = { offset: 0, readBytes, close() {} };
      return handle;
    }
  }
  return { Paths: { document: 'documents', cache: 'cache' }, Directory: Entry, File };
});

const mina = makeMe('participant', 'Mina');
const slides = { id: 'a1', filename: 'Slides', mediaType: 'application/zip', sizeBytes: 8 };
const KEPT = 'documents/kept/member-Mina/a1/Slides';
const KEEP = 'Keep on this phone';

beforeEach(() => {
  mockDisk.clear();
  File.downloadFileAsync.mockReset();
  File.downloadFileAsync.mockImplementation(async (_from, to) => mockDisk.set(to.uri, '%PDF-1.7'));
});

async function openDocument(mediaType = slides.mediaType) {
  const material = { id: 'm1', courseId: 'c1', kind: 'document', title: 'Week 1', assetId: 'a1' };
  serve(
    contract.courses.get,
    makeCourse({ id: 'c1', materials: [{ ...material, sectionId: null, sessionId: null }] }),
  );
  serve(contract.materials.content, { ...material, asset: { ...slides, mediaType } });
  await renderApp('/items/m1?course=c1', mina);
  await screen.findByText(KEEP);
}

async function keepAndGoOffline() {
  await press(KEEP, 'switch');
  await screen.findByText('It opens offline, until you sign out.');
  act(() => setConnected(false));
}

test('a document that was downloaded opens offline, until its download is removed', async () => {
  await openDocument();
  await press('Download and open');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  act(() => setConnected(false));
  await press('Open');
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([KEPT, KEPT]);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);

  await press(KEEP, 'switch');
  expect(mockDisk.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Download and open' })).toBeDisabled();
  expect(screen.getByText('You can download it when you are back online.')).toBeOnTheScreen();
});

test('a kept PDF is read from the phone', async () => {
  await openDocument('application/pdf');
  await keepAndGoOffline();
  const { readRange } = screen.UNSAFE_getByType('PdfDocument').props;
  expect(atob(await readRange(1, 4))).toBe('PDF');
});

test('a kept picture is shown from the phone', async () => {
  await openDocument('image/png');
  await keepAndGoOffline();
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: KEPT });
});

test('a download that breaks off is not kept', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_from, to) => {
    mockDisk.set(to.uri, '%P');
    throw new Error('Connection lost');
  });
  await openDocument();
  await press(KEEP, 'switch');
  await screen.findByText('The file could not be downloaded. Try again.');
  expect(screen.getByRole('switch', { name: KEEP, checked: false })).toBeEnabled();
});

test('a download is its member’s alone, and signing out wipes it, even one under way', async () => {
  await openDocument();
  await act(() => keepFile(slides));
  await act(() => signInAs(makeMe('participant', 'Ben')));
  expect(findKept(slides)).toBeUndefined();

  let finish;
  File.downloadFileAsync.mockImplementationOnce(async (_from, to) => {
    await new Promise((resolve) => (finish = resolve));
    mockDisk.set(to.uri, '%PDF-1.7');
  });
  const underWay = keepFile(slides);
  const clearPictures = jest.spyOn(Image, 'clearDiskCache');
  await act(signOut);
  finish();
  await underWay;
  expect([...mockDisk.keys()]).toEqual([]);
  expect(clearPictures).toHaveBeenCalled();
});
