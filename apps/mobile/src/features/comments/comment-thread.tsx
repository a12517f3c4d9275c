import { contract } from '@lectern/core/contract';
import type { Comment } from '@lectern/core/contract/comments';
import { isStaff } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { api, errorText } from '@/platform/api';
import { useKeptValue } from '@/platform/autosave/use-kept-value';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { usePagedQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-field';

/** The private thread between a participant and staff. Any attempt reaches it; surveys have none. */
export function CommentThread({ submissionId }: { submissionId: string }): ReactNode {
  // The key keeps one person's comments, and a half-written reply, out of the next one's thread.
  return <Thread key={submissionId} id={submissionId} />;
}

function Thread({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const asStaff = isStaff(useMe().member.role);
  const query = usePagedQuery(api.comments.list, { id });
  const unanswered = asStaff ? query.data?.find((comment) => comment.awaitsReply) : undefined;

  return (
    <Section
      title={t('comments.title')}
      detail={t(asStaff ? 'comments.privateToStaff' : 'comments.privateToParticipant')}
    >
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('comments.earlier')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <QueryView query={query}>
        {(newestFirst) =>
          [...newestFirst]
            .reverse()
            .map((comment) => <CommentCard key={comment.id} comment={comment} />)
        }
      </QueryView>
      <Composer submissionId={id} unansweredId={unanswered?.id} />
    </Section>
  );
}

function CommentCard({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isMine = comment.authorId === useMe().member.id;
  return (
    <Card>
      <Inline align="flex-start">
        <Avatar name={comment.authorName} size={32} />
        <Stack grow gap="xs">
          <Inline wrap gap="sm">
            <Text variant="strong" style={styles.author}>
              {isMine ? t('comments.you') : comment.authorName}
            </Text>
            <Text variant="detail">{format.dateTime(comment.createdAt)}</Text>
          </Inline>
          <Text selectable>{comment.body}</Text>
        </Stack>
      </Inline>
    </Card>
  );
}

function Composer(props: { submissionId: string; unansweredId?: string }): ReactNode {
  const { submissionId, unansweredId } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [body = '', setBody] = useKeptValue<string>(`comment.${submissionId}`);
  const [error, setError] = useState<string>();
  const dismiss = useAction(api.comments.dismiss);
  const add = useAction(api.comments.add, {
    // Whatever has been typed while it was on its way stays.
    onSuccess: (sent) => setBody((typed) => (typed?.trim() === sent.body ? undefined : typed)),
    onError: (failure) => setError(errorText(failure)),
  });

  const unsentHint = body === '' ? undefined : t('comments.unsent');

  function send(): void {
    const complaint = contract.comments.add.input.safeParse({ body }).error?.issues[0]?.message;
    setError(complaint);
    if (!complaint) void add.run({ id: submissionId, body });
  }

  return (
    <Stack gap="sm">
      <TextInput
        multiline
        label={t('comments.label')}
        hint={isOnline ? unsentHint : t('comments.offline')}
        error={error}
        value={body}
        onChange={(typed) => setBody(() => typed || undefined)}
      />
      <Inline wrap justify="flex-end">
        {unansweredId && (
          <Button
            variant="link"
            label={t('comments.dismiss')}
            disabled={!isOnline}
            busy={dismiss.busy}
            onPress={() => void dismiss.run({ id: unansweredId })}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="send-outline"
          label={t('comments.send')}
          disabled={!isOnline || body.trim() === ''}
          busy={add.busy}
          onPress={send}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ author: { maxWidth: '100%' } });
