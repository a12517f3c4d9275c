import type { Role } from '@lectern/core/contract/route';
import { isEnrolled } from '@lectern/core/rules/sales';
import { useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import type { en } from '@/locales/en';
import type { IconName } from '@/ui/icon';
import { api } from '../api';
import { useApiQuery } from '../queries';

export interface MenuEntry {
  href: Href & string;
  label: Exclude<keyof typeof en.navigation, 'roles'>;
  /** One with a filled twin, which marks the open tab. */
  icon: Extract<IconName, `${IconName}-outline`>;
  /** Where else this entry is highlighted, besides its own address and those below it. */
  covers?: string[];
  /** Five tabs are all that fit. On a phone, Home leads to this one. */
  hasNoTab?: boolean;
}

const home: MenuEntry = { href: '/', label: 'home', icon: 'home-outline' };

const schedule: MenuEntry = { href: '/schedule', label: 'schedule', icon: 'calendar-outline' };

const staffWork: MenuEntry[] = [
  home,
  { href: '/courses', label: 'courses', icon: 'library-outline', covers: ['/items', '/sessions'] },
  schedule,
  { href: '/grading', label: 'grading', icon: 'create-outline', covers: ['/assessments'] },
  { href: '/people', label: 'people', icon: 'people-outline', covers: ['/members'] },
  { href: '/announcements', label: 'announcements', icon: 'megaphone-outline' },
  { href: '/reports', label: 'reports', icon: 'bar-chart-outline' },
  {
    href: '/certificates',
    label: 'certificates',
    icon: 'ribbon-outline',
    covers: ['/certificate-templates'],
  },
];

const account: MenuEntry = { href: '/account', label: 'account', icon: 'person-outline' };

const menus: Record<Role, MenuEntry[]> = {
  admin: [
    ...staffWork,
    { href: '/sales', label: 'sales', icon: 'cash-outline' },
    { href: '/settings', label: 'settings', icon: 'settings-outline' },
    account,
  ],
  trainer: [...staffWork, account],
  participant: [
    home,
    {
      href: '/catalogue',
      label: 'catalogue',
      icon: 'grid-outline',
      covers: ['/courses', '/items'],
    },
    {
      href: '/my-courses',
      label: 'myCourses',
      icon: 'book-outline',
      covers: [
        '/courses',
        '/items',
        '/sessions',
        '/my-progress',
        '/my-certificates',
        '/purchases',
        '/certificates',
      ],
    },
    {
      href: '/homework',
      label: 'homework',
      icon: 'create-outline',
      covers: ['/assessments', '/submissions'],
    },
    { ...schedule, hasNoTab: true },
    { href: '/inbox', label: 'inbox', icon: 'notifications-outline', hasNoTab: true },
    { href: '/profile', label: 'profile', icon: 'person-outline' },
  ],
};

/** Whether the address is inside a course in which the participant has a seat. */
function useIsInOwnCourse(role: Role, pathname: string): boolean {
  const { course } = useGlobalSearchParams<{ course?: string }>();
  const [, area, key] = pathname.split('/');
  const id = (area === 'courses' ? key : course) ?? '';
  // The screen asks for the course. This only reads its answer.
  const { data } = useApiQuery(api.courses.get, { id }, { enabled: false });
  return role === 'participant' && isEnrolled(data?.enrollment);
}

/** Where several entries cover an address, or none does, the one the user came by stays active. */
export function useMenu(role: Role): { entries: MenuEntry[]; active: MenuEntry | undefined } {
  const pathname = usePathname();
  const [last, setLast] = useState<MenuEntry>();
  const entries = menus[role];

  const isInOwnCourse = useIsInOwnCourse(role, pathname);
  const candidates = entries.filter(({ href }) => !(isInOwnCourse && href === '/catalogue'));
  const matches = candidates.filter(({ href, covers = [] }) =>
    [href, ...covers].some((path) => pathname === path || pathname.startsWith(`${path}/`)),
  );
  const active = matches.find((entry) => entry === last) ?? matches[0] ?? last;
  if (active !== last) setLast(active);
  return { entries, active };
}

/** Phones announce the active link as selected, and browsers as the current page. */
export function linkProps(isActive: boolean): AccessibilityProps & { 'aria-current'?: 'page' } {
  return {
    role: 'link',
    accessibilityState: { selected: isActive },
    'aria-current': isActive ? 'page' : undefined,
  };
}
