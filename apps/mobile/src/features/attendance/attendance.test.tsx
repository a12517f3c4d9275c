import { contract } from '@lectern/core/contract';
import { act, screen } from '@testing-library/react-native';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { press, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

/** Each save takes a second. */
async function openRegister(stored) {
  const register = () => ({
    courseTitle: 'Data Analysis',
    session: {
      id: 'one',
      courseId: 'data',
      type: 'inPerson',
      title: 'Workshop 1',
      startsAt: '2027-03-09T18:00:00Z',
      status: 'scheduled',
    },
    marks: Object.entries(stored).map(([name, status]) => ({
      memberId: name,
      name,
      status,
      method: null,
    })),
  });
  serve(contract.attendance.get, register);
  const saves = serve(contract.attendance.mark, async ({ input }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    for (const { memberId, status } of input.marks) stored[memberId] = status;
    return register();
  });
  await renderApp('/sessions/one/register', makeMe('trainer'));
  return saves;
}

const mark = (name) => screen.getByRole('radio', { name });

test('taps show at once, and wait for the save before them', async () => {
  const stored = { Ada: null, Ben: null };
  const saves = await openRegister(stored);

  await press('Ada: Present', 'radio');
  await press('Ada: Absent', 'radio');
  await press('Ben: Present', 'radio');
  expect(mark('Ada: Absent')).toBeChecked();
  expect(saves).toHaveLength(1);

  await waitSeconds(1);
  expect(stored.Ada).toBe('present');
  expect(mark('Ada: Absent')).toBeChecked();

  await waitSeconds(2);
  expect(stored).toEqual({ Ada: 'absent', Ben: 'present' });
  expect(saves).toHaveLength(2);
});

test('All present leaves late and excused marks alone, and can be undone', async () => {
  const before = { Ada: 'late', Ben: 'excused', Cem: 'absent', Dua: null };
  const stored = { ...before };
  await openRegister(stored);

  await press('All present');
  await waitSeconds(2);
  expect(stored).toEqual({ ...before, Cem: 'present', Dua: 'present' });

  await press('Undo');
  await waitSeconds(2);
  expect(stored).toEqual(before);
});

test('a mark made offline is kept until Retry saves it', async () => {
  const stored = { Ada: null };
  await openRegister(stored);
  await screen.findByText('1 not marked');

  act(() => setConnected(false));
  await press('Ada: Present', 'radio');
  expect(await screen.findByText('Present · not saved')).toBeOnTheScreen();

  act(() => setConnected(true));
  await press('Retry');
  await waitSeconds(2);
  expect(stored).toEqual({ Ada: 'present' });
  expect(screen.queryByText(/not saved/)).toBeNull();
});
