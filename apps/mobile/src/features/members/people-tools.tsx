import type { Role } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPersonSheet } from '@/features/desk/add-person-sheet';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { useIsWide } from '@/ui/use-is-wide';
import { FilterChip } from './filter-chip';

const TEAM_ROLES = ['admin', 'trainer'] as const;

export interface PeopleFilter {
  courseId?: string;
  label?: string;
  role?: Role;
}

interface Props {
  filter: PeopleFilter;
  onFilter: (filter: PeopleFilter) => void;
  isSelecting: boolean;
  onToggleSelecting: () => void;
}

/** Above the participants: their filters and, for an admin, the desk's tools. */
export function PeopleTools({
  filter,
  onFilter,
  isSelecting,
  onToggleSelecting,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const [isAdding, setAdding] = useState(false);
  const isWide = useIsWide();
  const add = { icon: 'add', label: t('desk.add.open'), onPress: () => setAdding(true) } as const;
  const courses = useApiQuery(api.courses.list, { limit: 1000 }).data?.items ?? [];
  const groups = useApiQuery(api.members.groups).data?.items ?? [];

  return (
    <Inline wrap gap="sm">
      <FilterChip
        title={t('desk.filters.course')}
        all={t('desk.filters.allCourses')}
        options={courses.map(({ id, title }) => ({ value: id, label: title }))}
        value={filter.courseId}
        onChange={(courseId) => onFilter({ ...filter, courseId })}
      />
      <FilterChip
        title={t('desk.filters.group')}
        all={t('desk.filters.allGroups')}
        options={groups.map(({ name }) => ({ value: name, label: name }))}
        value={filter.label}
        onChange={(label) => onFilter({ ...filter, label })}
      />
      {isAdmin && (
        <>
          <Chip
            label={t(isSelecting ? 'desk.select.stop' : 'desk.select.start')}
            selected={isSelecting}
            onPress={onToggleSelecting}
          />
          {!isSelecting && (isWide ? <Chip {...add} /> : <IconButton {...add} />)}
        </>
      )}
      {isAdding && <AddPersonSheet onClose={() => setAdding(false)} />}
    </Inline>
  );
}

export function TeamTools({ filter, onFilter }: Pick<Props, 'filter' | 'onFilter'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <FilterChip<Role>
        title={t('desk.filters.role')}
        all={t('desk.filters.allRoles')}
        options={TEAM_ROLES.map((value) => ({ value, label: t(`navigation.roles.${value}`) }))}
        value={filter.role}
        onChange={(role) => onFilter({ role })}
      />
    </Inline>
  );
}
