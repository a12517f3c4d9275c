import type { Session } from '@lectern/core/contract/sessions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionTitle } from '@/features/sessions/labels';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Markdown } from '@/ui/markdown';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export type JoinedSession = Session & { courseTitle: string };

interface Props {
  session: JoinedSession;
  width?: 'narrow' | 'wide';
  /** Beside Leave. */
  controls?: ReactNode;
  children: ReactNode;
}

export function RoomFrame({ session, width = 'narrow', controls, children }: Props): ReactNode {
  const { t } = useTranslation();
  const leave = (): void => router.dismissTo(`/courses/${session.courseId}`);
  return (
    <Screen
      title={sessionTitle(session)}
      subtitle={`${t('live.title')} · ${session.courseTitle}`}
      back={leave}
      width={width}
      footer={
        <Inline justify="center">
          {controls}
          <Button
            grow={!controls}
            variant="danger"
            icon="exit-outline"
            label={t('live.leave')}
            onPress={leave}
          />
        </Inline>
      }
    >
      {children}
      {session.notes && (
        <Section title={t('live.notes')}>
          <Markdown text={session.notes} />
        </Section>
      )}
    </Screen>
  );
}
