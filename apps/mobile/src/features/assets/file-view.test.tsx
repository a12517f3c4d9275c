import { contract } from '@lectern/core/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { serve } from '@/testing/fake-server';
import { makeMe, signInAs } from '@/testing/members';
import { renderInKit } from '@/ui/testing/render-in-kit';
import { FileView } from './file-view';

// On a phone it runs in a web view, which the browser tests stand for.
jest.mock('./pdf/browser/pdf-document', () => ({ __esModule: true, default: 'PdfDocument' }));

const pdf = { id: 'a1', filename: 'Essay.pdf', mediaType: 'application/pdf', sizeBytes: 2048 };

test("a PDF's web view gets its bytes through the app, and a failure offers the download", async () => {
  await signInAs(makeMe('trainer'));
  const reads = serve(contract.assets.download, Uint8Array.of(37, 80, 68, 70).buffer);
  renderInKit(<FileView asset={pdf} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Rotate' })));
  const { props } = screen.UNSAFE_getByType('PdfDocument');

  expect(props).toMatchObject({ degrees: 90, zoom: 1, sizeBytes: 2048 });
  expect(atob(await props.readRange(0, 4))).toBe('%PDF');
  expect(reads[0].headers).toMatchObject({ Range: 'bytes=0-3', Authorization: expect.any(String) });

  act(() => props.onFailure());
  expect(screen.getByText(/cannot be shown here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Essay\.pdf/ })).toBeOnTheScreen();
});
