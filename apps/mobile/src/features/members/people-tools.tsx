import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPersonSheet } from '@/features/desk/add-person-sheet';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { useIsWide } from '@/ui/use-is-wide';

export interface PeopleFilter {
  courseId?: string;
  label?: string;
}

interface FilterChipProps {
  title: string;
  /** The option that takes the filter off. */
  all: string;
  options: Option[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterChip({ title, all, options, value, onChange }: FilterChipProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (options.length === 0 && !value) return null;
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? title}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: '', label: all }, ...options]}
          value={value ?? ''}
          onChange={(chosen) => onChange(chosen || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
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
