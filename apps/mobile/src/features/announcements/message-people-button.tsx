import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { space } from '@/ui/theme';
import { ComposeSheet } from './compose-sheet';

export function MessagePeopleButton({ memberIds }: { memberIds: string[] }): ReactNode {
  const { t } = useTranslation();
  // Kept as they were at the press, though the list behind may change while the message is typed.
  const [chosen, setChosen] = useState<string[]>();
  return (
    <>
      {memberIds.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="megaphone-outline"
          label={t('announcements.messagePeople')}
          style={styles.button}
          onPress={() => setChosen([...new Set(memberIds)])}
        />
      )}
      {chosen && <ComposeSheet memberIds={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: space.md },
});
