import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  /** The name of the field. */
  label: string;
  mine: ReactNode;
  theirs: ReactNode;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
  onClose: () => void;
}

/** Two people's versions of one field. Closing it decides nothing. */
export function ConflictSheet({
  label,
  mine,
  theirs,
  onKeepMine,
  onTakeTheirs,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('autosave.twoVersions', { label })} onClose={onClose}>
      <Version
        name={t('autosave.theirs')}
        choice={t('autosave.takeTheirs')}
        onChoose={onTakeTheirs}
      >
        {theirs}
      </Version>
      <Version name={t('autosave.mine')} choice={t('autosave.keepMine')} onChoose={onKeepMine}>
        {mine}
      </Version>
    </Sheet>
  );
}

function Version(props: {
  name: string;
  choice: string;
  onChoose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Card role="group" aria-label={props.name}>
      <Text variant="label">{props.name}</Text>
      {props.children}
      <Button compact variant="secondary" label={props.choice} onPress={props.onChoose} />
    </Card>
  );
}
