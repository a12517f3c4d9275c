import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshReads } from './cache';

afterEach(() => queryClient.clear());

test('a first read that a write overtakes is made again', async () => {
  const answers = [];
  const queryFn = () => new Promise((resolve) => answers.push(resolve));
  const inbox = new QueryObserver(queryClient, { queryKey: ['inbox'], queryFn });
  const stop = inbox.subscribe(() => {});

  const refreshed = refreshReads();
  answers[0]('unread');
  await new Promise((resolve) => setTimeout(resolve));
  answers[1]?.('read');
  await refreshed;

  expect(inbox.getCurrentResult().data).toBe('read');
  stop();
});
