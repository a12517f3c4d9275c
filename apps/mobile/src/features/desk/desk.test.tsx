import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

async function openPeople() {
  const listed = { ...makeMe('participant', 'Ada').member, userId: null };
  serve(contract.members.list, { items: [listed], nextCursor: null });
  serve(contract.members.groups, { items: [] });
  serve(contract.courses.list, { items: [], nextCursor: null });
  await renderApp('/people', makeMe('admin'));
}

test('the desk makes a code for someone who has not claimed their place', async () => {
  serve(contract.desk.makeCode, { code: 'ABCD2345', expiresAt: '2027-03-08T09:00:00.000Z' });
  await openPeople();
  expect(await screen.findByText(/Not claimed/)).toBeOnTheScreen();

  await press('Manage Ada');
  await press('Make a desk code');

  expect(await screen.findByText('ABCD2345')).toBeOnTheScreen();
});

test('enrolling a selection says when there is no course to choose', async () => {
  await openPeople();
  await screen.findByText('Ada');

  await press('Select');
  await press('Select all');
  await press('Enrol 1');

  expect(await screen.findByText(/Publish a course first/)).toBeOnTheScreen();
});

test('Select all takes those on later pages too', async () => {
  await openPeople();
  await screen.findByText('Ada');
  await press('Select');
  serve(contract.members.list, ({ input }) =>
    input.cursor
      ? { items: [{ id: 'cem' }], nextCursor: null }
      : { items: [{ id: 'ada' }, { id: 'ben' }], nextCursor: 'next' },
  );

  await press('Select all');

  expect(await screen.findByText('Enrol 3')).toBeOnTheScreen();
});
