import { expect, test } from 'vitest';
import { findWarnings } from './publishing.ts';

const now = new Date('2027-03-01T12:00:00Z');
const live = { id: 'live', type: 'live', startsAt: '2027-03-09T18:00:00Z', sectionId: 'week' };
const past = { ...live, id: 'past', startsAt: '2027-02-28T18:00:00Z' };
const archive = { id: 'archive', type: 'archive', startsAt: null, sectionId: 'week' };
const complete = {
  id: 'course',
  status: 'draft',
  description: 'From rows to charts.',
  outcomes: ['Join two tables'],
  coverAssetId: 'cover',
  trainers: [{ id: 'jonas' }],
  salesCloseAt: null,
  completionRule: { minAttendancePct: 80, minScorePct: 60, examIds: null },
  sections: [{ id: 'week' }],
  sessions: [live],
  materials: [],
  assessments: [{ id: 'final', kind: 'exam', sectionId: null }],
};

test.each([
  [{}, {}],
  [
    { description: '', outcomes: [] },
    { noDescription: ['course'], noOutcomes: ['course'] },
  ],
  [
    { coverAssetId: null, trainers: [] },
    { noCover: ['course'], noTrainer: ['course'] },
  ],
  [{ salesCloseAt: '2027-03-01T11:59:00Z' }, { salesClosed: ['course'] }],
  [{ salesCloseAt: '2027-03-01T12:00:00Z' }, {}],
  [{ sessions: [past, live] }, { pastSessions: ['past'] }],
  [{ sessions: [{ ...past, status: 'cancelled' }, live] }, {}],
  [{ status: 'published', sessions: [past], salesCloseAt: '2027-02-27T22:59:00Z' }, {}],
  [{ sessions: [archive] }, { noVideo: ['archive'], nothingToAttend: ['course'] }],
  [{ sessions: [live, { ...archive, videoUrl: 'https://example.org/1' }] }, {}],
  [{ sessions: [{ ...live, type: 'inPerson' }] }, { noLocation: ['live'] }],
  [{ sections: [{ id: 'week' }, { id: 'spare' }] }, { emptySections: ['spare'] }],
  [{ assessments: [{ id: 'essay', kind: 'homework' }] }, { nothingToScore: ['course'] }],
  [{ completionRule: { minScorePct: 60, examIds: ['deleted'] } }, { nothingToScore: ['course'] }],
  [{ completionRule: { minScorePct: 0, examIds: null }, assessments: [] }, {}],
])('a course with %j is warned of %j', (difference, expected) => {
  const warnings = findWarnings({ ...complete, ...difference }, now);
  expect(Object.fromEntries(warnings.map(({ code, ids }) => [code, ids]))).toEqual(expected);
});
