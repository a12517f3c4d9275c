import { admittedRoles, type Role } from '@lectern/core/contract/route';
import {
  Redirect,
  useGlobalSearchParams,
  useIsFocused,
  useUnstableGlobalHref,
  type Href,
} from 'expo-router';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useSignInState } from '../sign-in';

/** One of our own addresses: `//host` would lead to another site. */
const LOCAL_PATH = /^\/\w/;

/**
 * A navigator's `screenLayout`. A route's folder says who may open it: `(auth)` is for the signed
 * out, `(admin)`, `(staff)` and `(participant)` are for those roles, and the rest for any member.
 */
export function guardRoute(screen: { route: { name: string }; children: ReactNode }): ReactElement {
  const { route, children } = screen;
  if (route.name === '(auth)') return <SignedOutOnly>{children}</SignedOutOnly>;
  return <MembersOnly routeName={route.name}>{children}</MembersOnly>;
}

function admits(routeName: string, role: Role): boolean {
  return Object.entries<readonly Role[]>(admittedRoles).every(
    ([access, roles]) => !routeName.includes(`(${access})`) || roles.includes(role),
  );
}

function MembersOnly(props: { routeName: string; children: ReactNode }): ReactNode {
  const { me, leftOnPurpose } = useSignInState();
  const isFocused = useIsFocused();
  if (!me) return isFocused && <ToSignIn comeBack={!leftOnPurpose} />;
  if (!admits(props.routeName, me.member.role)) return <Redirect href="/" />;
  // The key drops whatever the last member had typed or opened.
  return <Fragment key={me.member.id}>{props.children}</Fragment>;
}

function ToSignIn({ comeBack }: { comeBack: boolean }): ReactNode {
  const [next] = useState(useUnstableGlobalHref());
  const params = comeBack && LOCAL_PATH.test(next) ? { next } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

function SignedOutOnly({ children }: { children: ReactNode }): ReactNode {
  const { me } = useSignInState();
  const { next } = useGlobalSearchParams<{ next?: string }>();
  // Kept here, so that it outlasts a detour to register or to reset the password.
  const [destination, setDestination] = useState('/');
  if (next && next !== destination && LOCAL_PATH.test(next)) setDestination(next);
  return me ? <Redirect href={destination as Href} /> : children;
}
