import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Inline } from './layout';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

export type Question = {
  title: string;
  message?: string;
  /** Names the act: "Delete course", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Props = { question: Question; onAnswer: (confirmed: boolean) => void };

export function ConfirmDialog({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  return (
    <SheetFrame
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <Inline wrap>
          <Button grow variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Inline>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
    </SheetFrame>
  );
}
