import type { Member } from '@lectern/core/contract/members';
import { isStaff } from '@lectern/core/contract/route';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBox } from '@/features/desk/selection-box';
import { api, errorText } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { useMe } from '@/platform/sign-in';
import { useTypedSearch } from '@/platform/use-typed-search';
import type { Action } from '@/ui/action';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import type { ScreenFrameProps } from '@/ui/screen-frame';
import { SearchInput } from '@/ui/search-input';
import { Sheet } from '@/ui/sheet';
import { useIsWide } from '@/ui/use-is-wide';
import { MemberMenu } from './member-menu';
import { PeopleTools, TeamTools, type PeopleFilter } from './people-tools';
import { SelectionActions } from './selection';

interface Props {
  frame: ScreenFrameProps;
  group: 'staff' | 'participants';
  /** Offered while the list is empty. */
  invite: Action;
}

export function MemberList({ frame, group, invite }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe().member;
  const isAdmin = me.role === 'admin';
  const isWide = useIsWide();
  const { input, search } = useTypedSearch();
  const [filter, setFilter] = useState<PeopleFilter>({});
  const [selected, setSelected] = useState<string[]>();
  const request = { group, search, ...filter };
  const query = usePagedQuery(api.members.list, request);
  const [refusal, setRefusal] = useState<{ name: string; error: unknown }>();
  const dismiss = (): void => setRefusal(undefined);

  function describe({ role, email, phone, userId }: Member): string {
    const title = isStaff(role) && t(`navigation.roles.${role}`);
    // On a phone, a badge would leave too little room for the address.
    const unclaimed = !userId && !isWide && t('desk.unclaimed');
    return [joinDetails(title, email, phone), unclaimed].filter(Boolean).join('\n');
  }

  function badgeOf({ active, userId }: Member): ReactNode {
    if (!active) return <Badge tone="bad" label={t('people.deactivated')} />;
    return !userId && isWide && <Badge tone="warning" label={t('desk.unclaimed')} />;
  }

  function toggle(id: string): void {
    setSelected((ids = []) =>
      ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id],
    );
  }

  function pressOf({ id, role }: Member): (() => void) | undefined {
    if (selected) return () => toggle(id);
    return isStaff(role) ? undefined : () => router.push(`/members/${id}`);
  }

  function controlOf(member: Member): ReactNode {
    const { id, name } = member;
    if (selected)
      return (
        <SelectionBox name={name} checked={selected.includes(id)} onPress={() => toggle(id)} />
      );
    return (
      isAdmin && <MemberMenu member={member} onRefused={(error) => setRefusal({ name, error })} />
    );
  }

  return (
    <>
      <QueryListScreen
        {...frame}
        query={query}
        toolbar={
          <>
            {frame.toolbar}
            <SearchInput label={t('people.search')} {...input} />
            {group === 'staff' && <TeamTools filter={filter} onFilter={setFilter} />}
            {group === 'participants' && (
              <PeopleTools
                filter={filter}
                onFilter={setFilter}
                isSelecting={Boolean(selected)}
                onToggleSelecting={() => setSelected(selected ? undefined : [])}
              />
            )}
          </>
        }
        footer={
          selected && (
            <SelectionActions memberIds={selected} search={request} onSelect={setSelected} />
          )
        }
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.id === me.id ? t('people.you', { name: member.name }) : member.name}
            detail={describe(member)}
            badge={badgeOf(member)}
            onPress={pressOf(member)}
            trailing={controlOf(member)}
          />
        )}
        empty={
          search || Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon="search-outline"
              title={search ? t('people.noMatches', { search }) : t('desk.filters.noMatches')}
              message={t(search ? 'people.noMatchesMessage' : 'desk.filters.noMatchesMessage')}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('people.none')}
              message={t(isAdmin ? 'people.noneForAdmin' : 'people.noneForTrainer')}
              action={invite}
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
