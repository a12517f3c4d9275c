import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { makeStaffCourse } from '@/testing/courses';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const url = 'https://learn.example/c/data-analysis-0k3x9q2m';

async function openShare(role) {
  const link = { url, isPublic: false };
  serve(contract.courses.get, makeStaffCourse({ status: 'published' }));
  serve(contract.storefront.courseLink, () => ({ ...link }));
  serve(contract.storefront.setPublic, ({ input }) => Object.assign(link, input));
  await renderApp('/courses/data', makeMe(role));
  await press('Share');
}

test("an admin's first Share switches pages on, and then copies and sends the link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShare('admin');

  await press('Switch on public pages');
  await press('Copy link');
  await press('Send link');

  expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(url);
  expect(share).toHaveBeenCalledWith({ message: url });
});

test('a trainer is told to ask, and gets no link that would not work', async () => {
  await openShare('trainer');

  expect(await screen.findByText(/^Ask an admin/)).toBeOnTheScreen();
  expect(screen.queryByText('Switch on public pages')).toBeNull();
  expect(screen.queryByText(url)).toBeNull();
});
