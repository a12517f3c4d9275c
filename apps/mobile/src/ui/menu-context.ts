import { createContext } from 'react';

/** A layout whose drawer is closed provides this, and its screens then show the menu button. */
export const MenuContext = createContext<{ openMenu?: () => void }>({});
