export const notices = {
  intro: 'These go by e-mail and to each participant’s inbox.',
  introDetail:
    'SMS is off until you switch it on, since your gateway charges for each one. Members can switch off e-mail and SMS for themselves.',
  bySms: 'Also by SMS',
  kinds: {
    sessionNear: 'A session is near',
    sessionMoved: 'A session is moved',
    sessionCancelled: 'A session is cancelled',
    homeworkDue: 'Homework is due soon',
    homeworkOverdue: 'Homework is overdue',
    gradeReleased: 'A grade is released',
    workReturned: 'Work is returned',
    enrollmentConfirmed: 'Enrollment is confirmed',
    certificateIssued: 'A certificate is issued',
  },
  details: {
    sessionNear: 'An hour before a live lesson, a day before one in person',
    sessionMoved: 'To another time or place',
    sessionCancelled: 'And when it is reinstated',
    homeworkDue: 'A day before, to those who have not handed it in',
    homeworkOverdue: 'Once, to those who have not handed it in',
    gradeReleased: 'Not for a score that is shown at once',
    workReturned: 'With the date to redo it by',
    enrollmentConfirmed: 'After enrolling or paying',
    certificateIssued: 'Participation documents too',
  },
} as const;
