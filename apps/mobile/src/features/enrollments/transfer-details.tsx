import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextSharing } from '@/platform/use-text-sharing';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  reference: string;
  /** The amount as a bank's form takes it. */
  amount: string;
  instructions: string | null;
}

export function TransferDetails({ reference, amount, instructions }: Props): ReactNode {
  const { t } = useTranslation();
  const { copy } = useTextSharing();
  const lines = [
    { name: 'reference', text: reference },
    { name: 'amount', text: amount },
    { name: 'instructions', text: instructions },
  ] as const;

  return (
    <Card>
      <Stack>
        {lines.map(
          ({ name, text }) =>
            text && (
              <Inline key={name}>
                <Stack grow gap="xs">
                  <Text variant="label">{t(`enrollments.transfer.labels.${name}`)}</Text>
                  <Text selectable variant={name === 'reference' ? 'heading' : 'body'}>
                    {text}
                  </Text>
                </Stack>
                <IconButton
                  icon="copy-outline"
                  label={t(`enrollments.transfer.copy.${name}`)}
                  onPress={() => copy({ text, whenCopied: t('enrollments.transfer.copied') })}
                />
              </Inline>
            ),
        )}
      </Stack>
    </Card>
  );
}
