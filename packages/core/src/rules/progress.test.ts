import { expect, test } from 'vitest';
import { neighboursOf, nextUp, progressOf, readingOrder } from './progress.ts';

const NOW = new Date('2027-03-10T12:00:00Z');
const item = (id, more) => ({ id, sectionId: null, locked: false, done: false, ...more });
const material = (id, more) => ({ kind: 'material', item: item(id, { sessionId: null, ...more }) });
const work = (id, more) => ({ kind: 'assessment', item: item(id, { status: 'open', ...more }) });
const lesson = (id, day, more) => ({
  kind: 'session',
  item: item(id, { startsAt: `2027-03-${day}T18:00:00.000Z`, durationMin: 60, ...more }),
});

test('what does not count is left out, and nothing to do is not 0%', () => {
  expect(progressOf([true, false, null, false, false])).toEqual({
    done: 1,
    total: 4,
    progressPct: 25,
  });
  expect(progressOf([null]).progressPct).toBeNull();
});

test('materials follow their session, and the feedback survey comes last', () => {
  const order = readingOrder({
    sections: [{ id: 'week' }],
    sessions: [item('lesson', { order: 2, sectionId: 'week' })],
    materials: [
      item('welcome', { order: 1, sessionId: null }),
      item('slides', { order: 3, sectionId: 'week', sessionId: 'lesson' }),
    ],
    assessments: [
      item('feedback', { order: 0, isFeedback: true }),
      item('quiz', { order: 4, sectionId: 'week' }),
    ],
  });
  expect(order.map(({ item }) => item.id)).toEqual([
    'welcome',
    'lesson',
    'slides',
    'quiz',
    'feedback',
  ]);
});

test('Previous and Next pass over what is locked or cancelled', () => {
  const entries = [
    material('a'),
    material('b', { locked: true }),
    material('c'),
    lesson('d', 11, { status: 'cancelled' }),
    work('e'),
  ];
  const around = (id) => Object.values(neighboursOf(entries, id)).map((entry) => entry?.item.id);
  expect(['a', 'c', 'd', 'e'].map(around)).toEqual([
    [undefined, 'c'],
    ['a', 'e'],
    ['c', 'e'],
    ['c', undefined],
  ]);
});

test.each([
  ['the first thing not done', [material('a', { done: true }), material('next'), material('c')]],
  ['what is past a missed lesson', [lesson('a', '09'), material('next')]],
  ['a missed lesson with a recording', [lesson('next', '09', { videoUrl: 'x' }), material('b')]],
  ['what is past a lesson still to come', [lesson('a', 11), material('next')]],
  ['the soonest lesson, when nothing else waits', [lesson('a', 18), lesson('next', 11)]],
  ['what is past a cancelled lesson', [lesson('a', 11, { done: null }), lesson('next', 18)]],
  [
    'overdue work that is still open',
    [work('a', { standing: 'missing', status: 'closed' }), work('next', { standing: 'missing' })],
  ],
  [
    'an open survey',
    [work('a', { standing: 'upcoming' }), work('next', { standing: 'todo', done: null })],
  ],
])('Continue leads to %s', (_name, entries) => {
  expect(nextUp(entries, NOW).item.id).toBe('next');
});
