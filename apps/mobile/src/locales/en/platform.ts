import { problems as contractProblems, type ProblemCode } from '@lectern/core/contract';

export const platform = {
  timeOf: '{{label}} at',
  inZone: 'Times are in {{zone}}, your institution’s time zone.',
  unreachable: 'The server cannot be reached. Try again.',
  unexpected: 'Something went wrong. Try again.',
  notCopied: 'Copying was refused. Select the text and copy it yourself.',
  notCachedTitle: 'Not available offline',
  notCachedMessage: 'This loads as soon as you are back online.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen could not be shown. What you saved is safe.',
  reload: 'Reload the page',
  goHome: 'Go to Home',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  allowFiles: 'Allow files to upload',
  openSettings: 'Open Settings',
  unreadableFile: 'This file could not be read. Choose it again.',
  uploadCancelled: 'The upload was cancelled.',
  unreadableImage: 'This picture could not be read. Choose another.',
} as const;

/** The English sentences are the contract's own. */
export const problems = Object.fromEntries(
  Object.entries(contractProblems).map(([code, [, sentence]]) => [code, sentence]),
) as Record<ProblemCode, string>;
