import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '@/platform/crash-reports';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** Shows in each of a course's lessons until it has been acknowledged on this device. */
export function FocusNotice({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const key = `lectern.focusNotice.${useMe().member.id}.${courseId}`;
  const [isDue, setDue] = useState(false);

  useEffect(() => {
    AsyncStorage.getItem(key).then((seen) => setDue(!seen), reportCrash);
  }, [key]);

  function acknowledge(): void {
    setDue(false);
    AsyncStorage.setItem(key, 'seen').catch(reportCrash);
  }

  if (!isDue) return null;
  return (
    <Notice
      tone="note"
      icon="eye-outline"
      message={t('submissions.brief.measured')}
      detail={t('live.focus.detail')}
    >
      <Button
        compact
        variant="secondary"
        label={t('live.focus.understood')}
        onPress={acknowledge}
      />
    </Notice>
  );
}
