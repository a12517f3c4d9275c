import type { Rubric } from '@lectern/core/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { levelLabel } from '../labels';

/** With `picks`, the level that each criterion earned. Without, what can be earned. */
export function RubricView({ rubric, picks }: { rubric: Rubric; picks?: number[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card inner>
      <Stack>
        <Text variant="label">{t('submissions.question.rubric')}</Text>
        {rubric.map(({ title, levels }, index) => {
          const picked = levels[picks?.[index] ?? -1];
          const most = format.points(Math.max(...levels.map((level) => level.points)));
          const scale = levels.map((level) => levelLabel(level, format));
          const detail = picked ? picked.label : scale.join(' · ');
          return (
            <Inline key={index} align="flex-start">
              <Stack grow gap="xs">
                <Text variant="strong">{title}</Text>
                {detail !== '' && <Text variant="detail">{detail}</Text>}
              </Stack>
              {picked && (
                <Text variant="strong">
                  {t('submissions.question.levelOf', {
                    points: format.points(picked.points),
                    most,
                  })}
                </Text>
              )}
            </Inline>
          );
        })}
      </Stack>
    </Card>
  );
}
