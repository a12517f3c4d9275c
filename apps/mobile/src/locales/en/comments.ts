export const comments = {
  title: 'Comments',
  privateToParticipant: 'Only you and your course’s staff see these.',
  privateToStaff: 'Only the participant and the course’s staff see these.',
  earlier: 'Show earlier comments',
  you: 'You',
  label: 'Add a comment',
  send: 'Send',
  unsent: 'It stays on this device until you send it.',
  offline: 'You can send it when you are back online.',
  dismiss: 'No reply needed',
} as const;
