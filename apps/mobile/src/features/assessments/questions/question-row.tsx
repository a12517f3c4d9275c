import type { AssessmentKind } from '@lectern/core/contract/assessments';
import type { QuestionFields } from '@lectern/core/contract/questions';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeQuestion } from '@/features/library/labels';
import { Badge } from '@/ui/badge';
import { Fold } from '@/ui/fold';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { Anchor } from '../spotlight';
import { asAsked, type EditorControl } from '../values';

interface Props {
  control: EditorControl;
  kind: AssessmentKind;
  index: number;
  hasError: boolean;
  onOpen: (index: number | null) => void;
  onMenu: (index: number) => void;
  /** Its fields, while it is open. */
  children?: ReactNode;
}

/** A folded row is drawn again only when its own question changes. */
export const QuestionRow = memo(function QuestionRow(props: Props): ReactNode {
  const { control, kind, index, hasError, onOpen, onMenu, children } = props;
  const { t } = useTranslation();
  const question: QuestionFields | undefined = useWatch({ control, name: `questions.${index}` });
  if (!question) return null;
  const isOpen = Boolean(children);
  const number = index + 1;

  return (
    <Anchor exact name={`questions.${index}`}>
      <Fold
        title={question.prompt.trim() || t('assessments.questions.untitled')}
        summary={describeQuestion(asAsked(kind, question))}
        leading={
          <View style={styles.number}>
            <Text variant="strong">{number}</Text>
          </View>
        }
        badge={hasError && <Badge tone="bad" label={t('assessments.questions.check')} />}
        trailing={
          <IconButton
            plain
            icon="ellipsis-horizontal"
            label={t('assessments.questions.options', { number })}
            onPress={() => onMenu(index)}
          />
        }
        isOpen={isOpen}
        onToggle={() => onOpen(isOpen ? null : index)}
      >
        {children}
      </Fold>
    </Anchor>
  );
});

const styles = StyleSheet.create({
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
});
