import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const coursePage = 'data-analysis-0k3x9q2m';
const mina = makeMe('participant', 'Mina');
const signedIn = { token: 'token-Mina', member: mina.member };

function openLink(me?, availability = 'open') {
  serve(contract.accounts.me, mina);
  serve(contract.accounts.logout);
  serve(contract.storefront.offer, {
    institution: mina.institution,
    course: {
      id: 'data',
      title: 'Data Analysis',
      priceMinor: 4900,
      currency: 'EUR',
      startsAt: null,
    },
    availability,
  });
  return renderApp(`/enrol/${coursePage}`, me);
}

test('a taken e-mail turns to signing in with what was typed, and on to checkout', async () => {
  serve(contract.accounts.register, problem('email_taken'));
  const logins = serve(contract.accounts.login, signedIn);
  const app = await openLink();
  expect(await screen.findByText('€49.00')).toBeOnTheScreen();

  await type('Your name', 'Mina');
  await type('E-mail', 'mina@example.com');
  await type('Password', 'a long password');
  await press('Continue to checkout');
  expect(await screen.findByText(problem('email_taken').document.detail)).toBeOnTheScreen();
  await press('Sign in');
  await press('Continue to checkout');
  await waitSeconds(1);

  expect(logins[0].input).toMatchObject({ email: 'mina@example.com', coursePage });
  expect(app.pathname()).toBe('/courses/data/checkout');
});

test('a new number is asked for a name, and signs up with the same code', async () => {
  const tries = serve(contract.accounts.verifyCode, ({ input }) =>
    input.name ? signedIn : problem('sign_up_needed'),
  );
  await openLink();

  await press('Sign in');
  await press('Phone', 'radio');
  await type('Phone number', '+44 7700 900123');
  await type('6-digit code', '000000');
  await press('Continue to checkout');
  await type('Your name', 'Mina');
  await press('Continue to checkout');
  await waitSeconds(1);

  expect(tries[1].input).toMatchObject({ name: 'Mina', code: '000000', coursePage });
});

test('opening the link takes no seat until the participant taps', async () => {
  const seats = serve(contract.enrollments.enrol, problem('course_full'));
  await openLink(mina);
  await waitSeconds(5);
  expect(seats).toHaveLength(0);

  await press('Continue to checkout');
  await waitSeconds(1);
  expect(seats).toHaveLength(1);
});

test('nobody is asked to sign up for a full course', async () => {
  await openLink(undefined, 'full');

  expect(await screen.findByText('This course is full')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('a trainer who is not named on the course is told why they cannot open it', async () => {
  await openLink(makeMe('trainer'));

  expect(await screen.findByText('You are on the staff here')).toBeOnTheScreen();
});
