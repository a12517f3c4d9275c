import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SessionRow } from '@/features/sessions/session-row';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { TabProps } from './tab-props';

export function SyllabusTab({ course }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { id, sessions } = course;
  const add = {
    icon: 'add',
    label: t('courses.editor.addSession'),
    onPress: () => router.push(`/courses/${id}/sessions/new`),
  } as const;

  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('courses.detail.noSessions')}
        message={t('courses.editor.emptySyllabus')}
        action={add}
      />
    );
  }
  return (
    <Card>
      <Text variant="section" level={2}>
        {t('courses.sessionCount', { count: sessions.length })}
      </Text>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => router.push(`/sessions/${session.id}/edit`)}
        />
      ))}
      <Button {...add} variant="link" style={styles.add} />
    </Card>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginVertical: -space.sm },
});
