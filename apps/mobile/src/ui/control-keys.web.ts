import type { KeyboardEvent } from 'react';

import type { KeyedControl } from './control-keys';

const GROUP = '[role=radiogroup], [role=tablist]';

/** Where a key leads in a group, as an index for `at`. */
const MOVES: Partial<Record<string, (from: number) => number>> = {
  ArrowRight: (from) => from + 1,
  ArrowDown: (from) => from + 1,
  ArrowLeft: (from) => from - 1,
  ArrowUp: (from) => from - 1,
  Home: () => 0,
  End: () => -1,
};

function peerFor({ key, currentTarget }: KeyboardEvent<HTMLElement>): HTMLElement | undefined {
  const move = MOVES[key];
  const group = currentTarget.closest(GROUP);
  if (!move || !group) return undefined;
  const selector = `[role=${currentTarget.getAttribute('role')}]:not([aria-disabled=true])`;
  const peers = Array.from(group.querySelectorAll<HTMLElement>(selector));
  return peers.at(move(peers.indexOf(currentTarget)) % peers.length);
}

/** react-native-web gives Space only to buttons, Enter to no link, and arrow keys to nothing. */
export function controlKeys({ role, press, waitsForPress, skipsTab }: KeyedControl): object {
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const peer = role === 'radio' || role === 'tab' ? peerFor(event) : undefined;
    const isPress = event.key === ' ' || (role === 'link' && event.key === 'Enter');
    if (!peer && !isPress) return;
    event.preventDefault();
    if (!peer) return press();
    peer.focus();
    if (!waitsForPress) peer.click();
  }
  return role === 'button' ? {} : { onKeyDown, tabIndex: skipsTab ? -1 : 0 };
}
