import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { brandColors } from './brand.ts';

// WCAG 2's formula, written out so that the library is not its own judge.
function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const both = [luminance(one), luminance(other)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

const anyColour = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

describe('brandColors', () => {
  it('keeps text readable and edges visible for any colour', () => {
    fc.assert(
      fc.property(anyColour, (hex) => {
        const { primary, onPrimary, primaryText, primaryEdge } = brandColors(hex);
        expect(primary).toBe(hex);
        expect(contrast(onPrimary, primary)).toBeGreaterThanOrEqual(4.5);
        for (const ground of ['#ffffff', '#f0f4f8']) {
          expect(contrast(primaryText, ground)).toBeGreaterThanOrEqual(4.5);
          expect(contrast(primaryEdge, ground)).toBeGreaterThanOrEqual(3);
        }
      }),
      { seed: 1, numRuns: 1000, examples: [['#ffffff'], ['#ffff00'], ['#767676'], ['#000000']] },
    );
  });

  it('leaves a dark colour as it is, with white text on it', () => {
    expect(brandColors('#1E3A8A')).toEqual({
      primary: '#1e3a8a',
      onPrimary: '#ffffff',
      primaryText: '#1e3a8a',
      primaryEdge: '#1e3a8a',
    });
  });

  it.each([null, undefined, '', '#12', 'red; background: url(x)'])('gives black for %j', (text) => {
    expect(brandColors(text).primary).toBe('#000000');
  });
});
