import type { Register } from '@lectern/core/contract/attendance';
import { registerMarks, type RegisterMark } from '@lectern/core/rules/completion';
import { countsAsAbsent, takesRegister } from '@lectern/core/rules/register';
import { matchesSearch } from '@lectern/core/rules/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionTitle } from '@/features/sessions/labels';
import { api, errorText } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { ActionMenu } from '@/ui/action-menu';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { joinDetails } from '@/ui/join-details';
import { Inline } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { Text } from '@/ui/text';
import { markLooks } from './marks';
import { RegisterRow } from './register-row';
import { useMarking, type Line } from './use-marking';

const FRAME = { back: '/schedule', width: 'narrow' } as const;

export function RegisterScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.attendance.get, { id });
  return (
    <QueryScreen {...FRAME} query={query} title={t('attendance.title')}>
      {(register) =>
        takesRegister(register.session) ? (
          <CheckIn key={id} register={register} onRefresh={() => isOnline() && query.refetch()} />
        ) : (
          <Screen {...FRAME} title={sessionTitle(register.session)} subtitle={register.courseTitle}>
            <EmptyState
              icon="people-outline"
              title={t('attendance.none')}
              message={t('attendance.noneMessage')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function CheckIn({
  register,
  onRefresh,
}: {
  register: Register;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { session, courseTitle } = register;
  const { lines, mark, unsavedCount, error, retry } = useMarking(register);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Line>();
  useLeaveGuard(unsavedCount > 0);

  const search = typed.trim();
  const away = lines.filter(({ status }) => countsAsAbsent(status));
  const when = session.startsAt && format.dateTime(session.startsAt);

  function markAllPresent(): void {
    mark(away.map(({ memberId }) => ({ memberId, status: 'present' })));
    toast(t('attendance.markedPresent', { count: away.length }), {
      action: { label: t('common.undo'), onPress: () => mark(away) },
    });
  }

  const failure = error ? (
    <Notice
      tone="bad"
      message={t('attendance.failed', { count: unsavedCount })}
      detail={errorText(error)}
    >
      <Button compact variant="secondary" label={t('common.retry')} onPress={retry} />
    </Notice>
  ) : undefined;
  // A search hides people whom the button would mark.
  const allPresent = !search && lines.length > 0 && (
    <Button
      icon="checkmark-done"
      label={t('attendance.allPresent')}
      disabled={away.length === 0}
      onPress={markAllPresent}
    />
  );

  return (
    <>
      <ListScreen
        {...FRAME}
        title={sessionTitle(session)}
        subtitle={joinDetails(courseTitle, when)}
        actions={
          unsavedCount > 0 && !error && <Text variant="detail">{t('attendance.saving')}</Text>
        }
        toolbar={
          lines.length > 0 && (
            <>
              <SearchInput label={t('attendance.search')} value={typed} onChange={setTyped} />
              <Counts lines={lines} />
            </>
          )
        }
        footer={failure ?? allPresent}
        listHeader={
          <Text variant="detail">
            {t(session.type === 'live' ? 'attendance.liveHint' : 'attendance.unmarkedAreAbsent')}
          </Text>
        }
        items={lines.filter(({ name }) => matchesSearch(name, search))}
        keyOf={(line) => line.memberId}
        renderItem={(line) => (
          <RegisterRow
            line={line}
            hasFailed={line.isUnsaved && Boolean(error)}
            onMark={(status) => mark([{ memberId: line.memberId, status }])}
            onMore={() => setChosen(line)}
          />
        )}
        empty={
          search ? (
            <EmptyState icon="search-outline" title={t('people.noMatches', { search })} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('attendance.nobody')}
              message={t('attendance.nobodyMessage')}
            />
          )
        }
        onRefresh={onRefresh}
      />
      {chosen && (
        <MoreMarks
          line={chosen}
          onMark={(status) => mark([{ memberId: chosen.memberId, status }])}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

function Counts({ lines }: { lines: Line[] }): ReactNode {
  const { t } = useTranslation();
  const countOf = (mark: RegisterMark | null): number =>
    lines.filter(({ status }) => status === mark).length;
  const given = [...registerMarks, null].filter((mark) => countOf(mark) > 0);
  return (
    <Inline wrap gap="sm" role="status">
      {given.map((mark) => (
        <Badge
          key={mark ?? 'unmarked'}
          tone={mark ? markLooks[mark].tone : 'neutral'}
          label={t(`attendance.counts.${mark ?? 'unmarked'}`, { count: countOf(mark) })}
        />
      ))}
    </Inline>
  );
}

interface MoreProps {
  line: Line;
  onMark: (status: RegisterMark | null) => void;
  onClose: () => void;
}

function MoreMarks({ line, onMark, onClose }: MoreProps): ReactNode {
  const { t } = useTranslation();
  const marks = (['late', 'excused'] as const).map((mark) => ({
    icon: markLooks[mark].icon,
    label: t(`attendance.marks.${mark}`),
    detail: t(`attendance.${mark}Detail`),
    onPress: () => onMark(mark),
  }));
  const clear = line.status && {
    icon: 'remove-circle-outline' as const,
    label: t('attendance.clear'),
    onPress: () => onMark(null),
  };
  return <ActionMenu title={line.name} actions={[...marks, clear]} onClose={onClose} />;
}
