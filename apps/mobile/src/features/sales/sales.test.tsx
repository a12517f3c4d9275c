import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { makeCourse, makeEnrollment } from '@/testing/courses';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///r.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sale = {
  id: 'seat',
  memberName: 'Mina Okafor',
  courseTitle: 'Data Analysis',
  status: 'paid',
  amountMinor: 4900,
  currency: 'EUR',
  method: 'transfer',
  receiptNumber: 7,
  at: '2027-03-01T10:00:00Z',
};

test('checkout shows the instructions, and a reference to copy', async () => {
  const held = {
    ...makeEnrollment('pending_payment'),
    paymentInstructions: 'IBAN DE02',
    transferReference: 'ABCD2345',
  };
  serve(contract.enrollments.enrol, held);
  serve(contract.enrollments.get, held);
  serve(contract.courses.get, makeCourse({ priceMinor: 4900 }));
  await renderApp('/courses/data', makeMe('participant', 'Mina'));
  await press('Buy');
  await press('Copy the reference');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('ABCD2345');
  expect(screen.getByText('IBAN DE02')).toBeVisible();
  expect(screen.queryByText('Pay by card')).toBeNull();
});

test('a refund needs a reason', async () => {
  serve(contract.sales.list, { items: [sale], nextCursor: null });
  serve(contract.sales.totals, { totals: [] });
  serve(contract.courses.list, { items: [], nextCursor: null });
  serve(contract.members.groups, { items: [] });
  await renderApp('/sales', makeMe('admin'));
  await press('Refund Mina Okafor');
  await press('Record refund');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('confirming a transfer warns when its buyer has paid another way', async () => {
  const lapsed = { ...sale, status: 'lapsed', hasOtherPayment: true };
  serve(contract.sales.list, { items: [lapsed], nextCursor: null });
  serve(contract.sales.totals, { totals: [] });
  serve(contract.courses.list, { items: [], nextCursor: null });
  serve(contract.members.groups, { items: [] });
  await renderApp('/sales', makeMe('admin'));
  await press('Confirm the payment of Mina Okafor');
  expect(await screen.findByText(/really paid twice/)).toBeOnTheScreen();
});

test('a participant makes a PDF of a receipt', async () => {
  serve(contract.sales.purchases, { items: [sale], nextCursor: null });
  serve(contract.sales.receipt, '<h1>Receipt 7</h1>');
  await renderApp('/purchases', makeMe('participant', 'Mina'));
  await press('Print receipt: Data Analysis');
  const page = expect.objectContaining({ html: '<h1>Receipt 7</h1>' });
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalledWith(page));
});
