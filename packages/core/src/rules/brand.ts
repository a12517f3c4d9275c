import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const BLACK = '#000000';
const WHITE = '#ffffff';
/** The darkest ground that brand-coloured text is set on: a card. */
const CARD = '#f0f4f8';
const TEXT_CONTRAST = 4.5;
const EDGE_CONTRAST = 3;

export type BrandColors = {
  /** The fill of buttons, selected chips and hero cards. */
  primary: string;
  /** Text on that fill. */
  onPrimary: string;
  /** The brand as a text colour on the page or a card. */
  primaryText: string;
  /** The border of the fill, which keeps a pale brand's controls visible. */
  primaryEdge: string;
};

/** Derives readable colours from an institution's own. Anything but a colour gives black. */
export function brandColors(hex: string | null | undefined): BrandColors {
  const chosen = colord(hex ?? BLACK);
  const brand = chosen.isValid() ? chosen.alpha(1) : colord(BLACK);
  const primary = brand.toHex();
  return {
    primary,
    onPrimary: brand.contrast(WHITE) >= brand.contrast(BLACK) ? WHITE : BLACK,
    primaryText: darkenUntil(primary, TEXT_CONTRAST),
    primaryEdge: darkenUntil(primary, EDGE_CONTRAST),
  };
}

function darkenUntil(hex: string, contrast: number): string {
  let shade = hex;
  while (colord(shade).contrast(CARD) < contrast) {
    shade = colord(shade).darken(0.02).toHex();
  }
  return shade;
}
