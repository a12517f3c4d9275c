import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { problem, serve } from '@/testing/fake-server';
import { press, type } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const ROWS = 'Name,Email\nAda,ada@example.com\nBen,';

async function preview(reply) {
  const requests = serve(contract.imports.run, reply);
  await renderApp('/people/import', makeMe('admin'));
  await type('Or paste rows', ROWS);
  await press('Preview');
  return requests;
}

test('problems are shown by row before anything is imported', async () => {
  const requests = await preview({
    columns: [{ header: 'Name', example: 'Ada', use: 'name' }],
    rows: [
      { row: 2, name: 'Ada', email: 'ada@example.com', problem: null },
      { row: 3, name: 'Ben', problem: 'An e-mail address or a phone number is needed.' },
    ],
    memberIds: ['ada'],
    added: 1,
  });
  expect(await screen.findByText('Row 3 · Ben')).toBeOnTheScreen();
  await press('Import 1 person');
  expect(await screen.findByText('1 person added')).toBeOnTheScreen();
  expect(requests.map(({ input }) => input.dryRun)).toEqual([true, false]);
});

test('a refused list says why, and stays in its box', async () => {
  await preview(problem('list_empty'));
  expect(await screen.findByText('There are no people in this list.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ROWS)).toBeOnTheScreen();
});
