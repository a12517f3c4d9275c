import { admittedRoles, type Role } from '@lectern/core/contract/route';
import {
  Redirect,
  useGlobalSearchParams,
  useIsFocused,
  useUnstableGlobalHref,
  type Href,
} from 'expo-router';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../network';
import { useSignInState } from '../sign-in';
import { openingAddress, prefetchRoutes } from './lazy-routes';

/** One of our own addresses: `//host` would lead to another site. */
const LOCAL_PATH = /^\/\w/;
const PREFETCH_AFTER_MS = 1500;

/**
 * A navigator's `screenLayout`. A route's folder says who may open it: `(auth)` is for the signed
 * out, `(public)` for anyone, `(admin)`, `(staff)` and `(participant)` for those roles, and the
 * rest for any member.
 */
export function guardRoute(screen: { route: { name: string }; children: ReactNode }): ReactElement {
  const { route, children } = screen;
  if (route.name === '(auth)') return <SignedOutOnly>{children}</SignedOutOnly>;
  if (route.name.startsWith('(public)')) return <>{children}</>;
  return <MembersOnly routeName={route.name}>{children}</MembersOnly>;
}

function admits(routeName: string, role: Role): boolean {
  return Object.entries<readonly Role[]>(admittedRoles).every(
    ([access, roles]) => !routeName.includes(`(${access})`) || roles.includes(role),
  );
}

/** Once the first screen has had the network to itself, gets ready those that the role may open. */
export function usePrefetchedRoutes(role: Role | undefined): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!role || !isOnline) return;
    const timer = setTimeout(() => prefetchRoutes((file) => admits(file, role)), PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [role, isOnline]);
}

function MembersOnly(props: { routeName: string; children: ReactNode }): ReactNode {
  const { me } = useSignInState();
  const isFocused = useIsFocused();
  if (!me) return isFocused && <ToSignIn />;
  if (!admits(props.routeName, me.member.role)) return <Redirect href="/" />;
  // The key drops whatever the last member had typed or opened.
  return <Fragment key={me.member.id}>{props.children}</Fragment>;
}

function ToSignIn(): ReactNode {
  const { ended } = useSignInState();
  const address = useUnstableGlobalHref();
  const [next] = useState(() => (ended ? address : (openingAddress() ?? address)));
  const params = ended !== 'onPurpose' && LOCAL_PATH.test(next) ? { next } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

function SignedOutOnly({ children }: { children: ReactNode }): ReactNode {
  const { me } = useSignInState();
  const { next } = useGlobalSearchParams<{ next?: string }>();
  const [cameSignedOut] = useState(me === null);
  // Kept here, so that it outlasts a detour to register or to reset the password.
  const [destination, setDestination] = useState('/');
  if (next && next !== destination && LOCAL_PATH.test(next)) setDestination(next);
  return me && cameSignedOut ? <Redirect href={destination as Href} /> : children;
}

interface AuthLink {
  next?: string;
  code?: string;
}

/** The `screenLayout` inside `(auth)`, which knows where a link meant to lead a member. */
export function guardAuthRoute(screen: {
  route: { params?: AuthLink };
  children: ReactNode;
}): ReactElement {
  return <PassMembersOn link={screen.route.params ?? {}}>{screen.children}</PassMembersOn>;
}

function PassMembersOn(props: { link: AuthLink; children: ReactNode }): ReactNode {
  const { me } = useSignInState();
  const { code, next = '/' } = props.link;
  if (!me) return props.children;
  if (code) return <Redirect href={{ pathname: '/join', params: { code } }} />;
  return <Redirect href={LOCAL_PATH.test(next) ? (next as Href) : '/'} />;
}
