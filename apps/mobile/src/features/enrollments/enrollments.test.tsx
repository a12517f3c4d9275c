import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { makeCourse, makeEnrollment } from '@/testing/courses';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const { enrollments } = contract;
const payment = { amountMinor: 4900, currency: 'EUR', status: 'succeeded', isTest: true };

async function payAtCheckout() {
  const held = makeEnrollment('pending_payment');
  serve(enrollments.enrol, held);
  serve(enrollments.get, held);
  serve(enrollments.startPayment, { clientSecret: 'secret' });
  serve(contract.courses.get, makeCourse({ priceMinor: 4900 }));
  const app = await renderApp('/courses/data', makeMe('participant', 'Mina'));
  await press('Buy');
  await press('Pay by card');
  await type('Card number', '4242424242424242');
  await type('Expiry', '1230');
  await type('Security code', '123');
  await press('Pay €49.00');
  return app;
}

test('success shows only once the server reports the enrollment active', async () => {
  serve(enrollments.payByTestCard);
  const app = await payAtCheckout();

  await waitSeconds(20);
  expect(screen.getByText('Confirming your payment…')).toBeVisible();
  expect(screen.queryByText(/You are enrolled/)).toBeNull();
  serve(enrollments.get, { ...makeEnrollment('active'), payment });

  const received = await screen.findByText(
    /Payment received/,
    {},
    { timeout: 6000, interval: 500 },
  );
  expect(received).toBeOnTheScreen();
  await waitFor(() => expect(app.pathname()).toBe('/courses/data'));
});

test('a payment that fails after it was sent can be made again', async () => {
  serve(enrollments.payByTestCard);
  await payAtCheckout();
  await screen.findByText('Confirming your payment…');

  const failed = { ...payment, status: 'failed', failureReason: 'The bank declined the card.' };
  serve(enrollments.get, { ...makeEnrollment('pending_payment'), payment: failed });
  await waitSeconds(6);

  expect(screen.getByText(/The bank declined the card/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay by card' })).toBeEnabled();
});

test('a decline gives the reason and Retry, and keeps the card as typed', async () => {
  serve(enrollments.payByTestCard, problem('card_declined', { values: { reason: 'No funds.' } }));
  await payAtCheckout();

  expect(await screen.findByText('The payment failed: No funds.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
  expect(screen.getByLabelText('Card number')).toHaveProp('inputMode', 'numeric');
});

test('an admin sees a test payment as such, and seats someone who paid too late', async () => {
  const late = { ...makeEnrollment('cancelled'), payment, paidWithoutSeat: true };
  serve(enrollments.listForCourse, { items: [late], nextCursor: null });
  const seated = serve(enrollments.giveSeat, makeEnrollment('active'));
  await renderApp('/courses/data/participants', makeMe('admin'));

  expect(await screen.findByText(/Paid €49.00 · Test/)).toBeVisible();
  await press('Give a seat to Mina Okafor');

  await waitFor(() => expect(seated).toHaveLength(1));
});

test('a last seat that goes just before the tap is explained at checkout', async () => {
  serve(contract.courses.get, makeCourse({ priceMinor: 4900 }));
  serve(enrollments.enrol, problem('course_full'));
  await renderApp('/courses/data', makeMe('participant', 'Mina'));

  await press('Buy');

  expect(await screen.findByText('This course is full')).toBeOnTheScreen();
});
