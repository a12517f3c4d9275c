import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CommentThread } from '@/features/comments/comment-thread';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Gutters, ScreenFrame } from '@/ui/screen-frame';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { AttemptList } from '../history';
import { HandInHeader } from './hand-in-header';
import type { Line } from './marks';
import { Work } from './work';

interface Props {
  submission: StaffSubmission;
  lines: Line[];
  editorFor: (line: Line) => ReactNode;
  subtitle: string | undefined;
  actions: ReactNode;
  /** The total and the buttons. */
  controls: ReactNode;
  /** Shown beside the controls where there is room. */
  legend: ReactNode;
}

/** On a phone each mark follows its answer. A wide window scrolls work and marks side by side. */
export function MarkingLayout(props: Props): ReactNode {
  const { submission, lines, editorFor, subtitle, actions, controls, legend } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const cameForComments = Boolean(useLocalSearchParams<{ comments?: string }>().comments);
  const frame = { title: submission.title, subtitle, actions, back: '/grading' } as const;
  const thread = <CommentThread submissionId={submission.id} />;
  const beside = isWide ? lines.filter((line) => line.isByHand) : [];

  const work = (
    <Stack gap="lg">
      <HandInHeader submission={submission} />
      {!isWide && cameForComments && thread}
      {lines.map((line) => (
        <Stack key={line.question.id} gap="lg">
          <Work line={line} submission={submission} />
          {!beside.includes(line) && editorFor(line)}
        </Stack>
      ))}
    </Stack>
  );
  const otherAttempts = submission.attempt > 1 && <OtherAttempts submission={submission} />;

  if (!isWide) {
    return (
      <Screen {...frame} footer={controls}>
        {work}
        {otherAttempts}
        {!cameForComments && thread}
      </Screen>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <View style={styles.workPane}>{legend}</View>
      <Stack style={styles.markPane}>{controls}</Stack>
    </View>
  );
  return (
    <ScreenFrame {...frame} footer={footer}>
      <Gutters style={styles.panes}>
        <ScrollView tabIndex={0} style={styles.workPane} contentContainerStyle={styles.pane}>
          {work}
        </ScrollView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.markPane}
          contentContainerStyle={styles.pane}
        >
          {cameForComments && thread}
          {beside.map((line) => (
            <Stack key={line.question.id}>
              {line.number && (
                <Text variant="section" level={2}>
                  {t('submissions.question.number', { number: line.number })}
                </Text>
              )}
              {editorFor(line)}
            </Stack>
          ))}
          {otherAttempts}
          {!cameForComments && thread}
        </ScrollView>
      </Gutters>
    </ScreenFrame>
  );
}

function OtherAttempts({ submission }: { submission: StaffSubmission }): ReactNode {
  const { t } = useTranslation();
  const { assessmentId, memberId } = submission;
  const { data } = useApiQuery(api.grading.history, { id: assessmentId, memberId });
  const others = data?.attempts.filter(({ id }) => id !== submission.id) ?? [];
  return <AttemptList title={t('grading.history.otherAttempts')} attempts={others} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xl },
  workPane: { flexGrow: 3, flexBasis: 0 },
  markPane: { flexGrow: 2, flexBasis: 0 },
  // The sides leave room for a focus ring.
  pane: { gap: space.xl, padding: space.xs, paddingBottom: space.xxl },
});
