import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  currencies,
  formatMoney,
  isAmbiguousPrice,
  isCurrency,
  parsePrice,
  priceText,
} from './money.ts';

test.each([
  ['5000', 'JPY', 5000],
  ['12.345', 'KWD', 12345],
  ['19.99', 'USD', 1999],
  ['19,99', 'EUR', 1999],
  ['1 500', 'EUR', 150000],
  ['.5', 'EUR', 50],
  ['0', 'EUR', 0],
])('%s in %s is %i', (typed, currency, amountMinor) => {
  expect(parsePrice(typed, currency)).toBe(amountMinor);
});

test.each(['', '.', '-1', '1e3', '1,500', '1.500,00', '€5'])(
  '%j in EUR is not guessed',
  (typed) => {
    expect(parsePrice(typed, 'EUR')).toBeNull();
  },
);

test('a price is called ambiguous only where a separator could group thousands', () => {
  const typed = ['1,500', '1.500,00', '12,345,678', '19,99', '0.125', '1500.125', 'ten'];
  expect(typed.filter(isAmbiguousPrice)).toEqual(['1,500', '1.500,00', '12,345,678']);
});

test('a currency without decimals takes none', () => {
  expect(parsePrice('5.5', 'JPY')).toBeNull();
});

test('any price in any currency survives a trip through its input field', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.constantFrom(...currencies), (amount, currency) => {
      expect(parsePrice(priceText(amount, currency), currency)).toBe(amount);
    }),
  );
});

test.each([
  [1999, 'USD', 'en-US', '$19.99'],
  [5000, 'JPY', 'en-US', '¥5,000'],
  [12345, 'KWD', 'en-US', 'KWD\u00a012.345'],
  [1999, 'EUR', 'de-DE', '19,99\u00a0€'],
])('%i %s in %s is shown as %s', (amountMinor, currency, locale, shown) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(shown);
});

test('currencies are those of ISO 4217', () => {
  expect(['TRY', 'ABC', ''].map(isCurrency)).toEqual([true, false, false]);
});
