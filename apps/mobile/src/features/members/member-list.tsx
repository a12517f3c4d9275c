import type { Member } from '@lectern/core/contract/members';
import { isStaff } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { api, errorText } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import type { ScreenFrameProps } from '@/ui/screen-frame';
import { SearchInput } from '@/ui/search-input';
import { Sheet } from '@/ui/sheet';
import { MemberMenu } from './member-menu';

const TYPING_PAUSE_MS = 250;
const LONGEST_SEARCH = 100;

interface Props {
  frame: ScreenFrameProps;
  group: 'staff' | 'participants';
}

export function MemberList({ frame, group }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe().member;
  const isAdmin = me.role === 'admin';
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim().slice(0, LONGEST_SEARCH), TYPING_PAUSE_MS);
  const query = usePagedQuery(api.members.list, { group, search });
  const [refusal, setRefusal] = useState<{ name: string; error: unknown }>();
  const dismiss = (): void => setRefusal(undefined);

  return (
    <>
      <QueryListScreen
        {...frame}
        query={query}
        toolbar={
          <>
            {frame.toolbar}
            <SearchInput label={t('people.search')} value={typed} onChange={setTyped} />
          </>
        }
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.id === me.id ? t('people.you', { name: member.name }) : member.name}
            detail={[member.email, member.phone].filter(Boolean).join('\n')}
            badge={(!member.active || isStaff(member.role)) && <Standing member={member} />}
            trailing={
              isAdmin && (
                <MemberMenu
                  member={member}
                  onRefused={(error) => setRefusal({ name: member.name, error })}
                />
              )
            }
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title={t('people.noMatches', { search })}
              message={t('people.noMatchesMessage')}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('people.none')}
              message={t(isAdmin ? 'people.noneForAdmin' : 'people.noneForTrainer')}
            />
          )
        }
      />
      {refusal && (
        <Sheet
          title={t('people.notChanged', { name: refusal.name })}
          onClose={dismiss}
          footer={<Button label={t('common.done')} onPress={dismiss} />}
        >
          <Notice tone="bad" message={errorText(refusal.error)} />
        </Sheet>
      )}
    </>
  );
}

function Standing({ member: { role, active } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  if (!active) return <Badge tone="bad" label={t('people.deactivated')} />;
  return (
    <Badge tone={role === 'admin' ? 'note' : 'neutral'} label={t(`navigation.roles.${role}`)} />
  );
}
