import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { isImage } from '@lectern/core/rules/files';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FileView } from '@/features/assets/file-view';
import { AnswerView } from '@/features/submissions/answers/answer-view';
import { filesIn } from '@/features/submissions/answers/attached-files';
import { QuestionPrompt } from '@/features/submissions/answers/question-prompt';
import { assetSource } from '@/platform/api';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { Touchable } from '@/ui/touchable';
import { useIsWide } from '@/ui/use-is-wide';
import type { Line } from './marks';

/** A question and what was handed in for it. Its mark and feedback are left to the editor. */
export function Work({ line, submission }: { line: Line; submission: StaffSubmission }): ReactNode {
  const { question, answer, number, isByHand } = line;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const files = filesIn(answer.value, submission.files);
  const photos = files.filter((file) => isImage(file.mediaType));
  const view = { question, number, files: submission.files, answerKey: question, inPlace: true };

  if (submission.source !== 'online' && answer.value === null) {
    return <QuestionPrompt question={question} number={number} />;
  }
  return (
    <Stack>
      {photos.length > 0 && !isWide ? (
        <>
          <QuestionPrompt question={question} number={number} />
          <Pages photos={photos} />
          {files.map((file) => !photos.includes(file) && <FileView key={file.id} asset={file} />)}
        </>
      ) : (
        <AnswerView
          {...view}
          answer={{ value: answer.value, points: isByHand ? null : answer.points }}
        />
      )}
      {answer.lateValue !== null && (
        <>
          <Text variant="label" tone="warning">
            {t('grading.marking.lateAnswer')}
          </Text>
          <AnswerView {...view} answer={{ value: answer.lateValue }} />
        </>
      )}
    </Stack>
  );
}

/** Small pages keep the marks within a thumb's reach. The one that is tapped opens under them. */
function Pages({ photos }: { photos: Asset[] }): ReactNode {
  const { t } = useTranslation();
  const { primaryEdge } = useTheme();
  const [openId, setOpenId] = useState<string>();
  const opened = photos.find(({ id }) => id === openId);

  return (
    <>
      <Inline wrap gap="sm">
        {photos.map(({ id }, index) => (
          <Touchable
            key={id}
            aria-expanded={id === openId}
            style={[styles.page, id === openId && { borderColor: primaryEdge }]}
            onPress={() => setOpenId(id === openId ? undefined : id)}
          >
            <Image
              source={assetSource(assetUrl(id))}
              accessibilityLabel=""
              contentPosition="top"
              style={styles.picture}
            />
            <Text variant="detail" align="center" style={styles.caption}>
              {t('submissions.files.page', { number: index + 1 })}
            </Text>
          </Touchable>
        ))}
      </Inline>
      {opened && <FileView asset={opened} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '31.5%',
    maxWidth: 160,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: 4 / 3, backgroundColor: colors.track },
  caption: { paddingVertical: space.xs },
});
