import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import type { AskedQuestion } from '@lectern/core/contract/questions';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';

export function makeQuestion(fields: Partial<AskedQuestion> = {}): AskedQuestion {
  return {
    id: 'essay',
    order: 0,
    type: 'text',
    prompt: 'What does the table show?',
    options: [],
    points: 10,
    imageAssetId: null,
    rubric: null,
    ...fields,
  };
}

export function makeAttempt(fields: Partial<ParticipantSubmission> = {}) {
  return {
    view: 'participant',
    id: 'try',
    assessmentId: 'tables',
    title: 'Read a table',
    kind: 'homework',
    attempt: 1,
    status: 'in_progress',
    source: 'online',
    startedAt: '2027-03-01T09:00:00Z',
    submittedAt: null,
    deadlineAt: null,
    returnedAt: null,
    lateSeconds: 0,
    scorePct: null,
    passPct: 0,
    totalPoints: 10,
    questions: [makeQuestion()],
    answers: [],
    files: [],
    key: null,
    ...fields,
  };
}

export function makeAssignment(fields: Partial<ParticipantAssessment> = {}) {
  return {
    view: 'participant',
    id: 'tables',
    courseId: 'data',
    courseTitle: 'Data Analysis',
    title: 'Read a table',
    kind: 'homework',
    standing: 'todo',
    instructions: '',
    attachments: [],
    opensAt: null,
    dueAt: null,
    closesAt: null,
    timeLimitMin: null,
    latePolicy: null,
    attemptsAllowed: 1,
    questionCount: 1,
    totalPoints: 10,
    passPct: 0,
    attempts: [],
    obstacle: null,
    ...fields,
  };
}
