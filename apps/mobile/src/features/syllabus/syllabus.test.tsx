import { contract } from '@lectern/core/contract';
import type { StaffCourse } from '@lectern/core/contract/courses';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeSession, makeStaffCourse } from '@/testing/courses';
import { problem, serve } from '@/testing/fake-server';
import { press, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

async function openEditor(changes: Partial<StaffCourse> = {}) {
  const sections = ['Week 1', 'Week 2'].map((title, order) => {
    return { id: `week${order + 1}`, courseId: 'data', order, title, releaseAt: null };
  });
  const sessions = [
    makeSession({ id: 'rows', title: 'Rows', sectionId: 'week1', order: 0 }),
    makeSession({ id: 'joins', title: 'Joins', sectionId: 'week2', order: 1 }),
  ];
  serve(contract.courses.get, makeStaffCourse({ sections, sessions, ...changes }));
  await renderApp('/courses/data/edit', makeMe('trainer'));
  await screen.findByText('Joins');
}

const titlesIn = (section: string) =>
  within(screen.getByLabelText(section))
    .queryAllByText(/^(Rows|Joins)$/)
    .map((text) => text.props.children);

test('a drag on a handle drops the row where the finger lets go', async () => {
  const tops: Record<string, number> = { 'box-rows': 100, 'box-joins': 300 };
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (this: View, report) {
    report(0, tops[this.props.testID ?? ''] ?? 0, 300, 60);
  });
  const moves = serve(contract.syllabus.moveItem);
  await openEditor();

  const { onBegin, onStart, onUpdate, onEnd } = getByGestureTestId('drag-rows').handlers;
  await act(async () => {
    onBegin({ absoluteY: 130 });
    onStart({});
  });
  await act(async () => {
    onUpdate({ absoluteY: 290 });
    onEnd({}, true);
  });
  await waitSeconds(1);
  expect(moves[0]).toMatchObject({
    url: '/items/rows/place',
    input: { sectionId: 'week2', beforeId: 'joins' },
  });
});

test('a move shows before the server answers, and goes back if it is refused', async () => {
  let refuse = () => {};
  serve(
    contract.syllabus.moveItem,
    () => new Promise((resolve) => (refuse = () => resolve(problem('place_gone')))),
  );
  await openEditor();
  await press('Options for Joins');
  await press('Move up');
  await waitSeconds(1);
  expect(titlesIn('Week 1')).toEqual(['Rows', 'Joins']);

  await act(async () => refuse());
  expect(await screen.findByText(/^It was not moved/)).toBeOnTheScreen();
  await waitFor(() => expect(titlesIn('Week 2')).toEqual(['Joins']));
});

test('an archived syllabus has nothing to add or move with', async () => {
  await openEditor({ status: 'archived' });
  expect(screen.queryByRole('button', { name: /^(Options for|Add)/ })).toBeNull();
});
