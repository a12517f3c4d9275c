import { brandColors, type BrandColors } from '@lectern/core/rules/brand';
import { createContext, use, type ReactNode } from 'react';

const ThemeContext = createContext(brandColors(null));

type Props = { primaryColor: string | null | undefined; children: ReactNode };

/** Rebrands everything below it. Nest one to preview a colour before it is saved. */
export function ThemeProvider({ primaryColor, children }: Props): ReactNode {
  return <ThemeContext value={brandColors(primaryColor)}>{children}</ThemeContext>;
}

/** The institution's colours. The fixed tokens are in `theme.ts`. */
export function useTheme(): BrandColors {
  return use(ThemeContext);
}
