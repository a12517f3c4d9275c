import { code as findCurrency, codes } from 'currency-codes';

export const currencies: string[] = codes();

export function isCurrency(code: string): boolean {
  return currencies.includes(code);
}

export function currencyName(code: string): string | undefined {
  return findCurrency(code)?.currency;
}

/** ISO 4217's count of decimals: 0 for JPY, 2 for EUR, 3 for KWD. */
function minorDigits(currency: string): number {
  return findCurrency(currency)?.digits ?? 2;
}

/**
 * Reads a typed price as minor units, with a point or a comma before the decimals. Gives null for
 * anything else: "1,500" in EUR could be one and a half or fifteen hundred, so it is not guessed.
 */
export function parsePrice(typed: string, currency: string): number | null {
  const match = /^(\d{0,12})(?:[.,](\d*))?$/.exec(typed.replace(/\s/g, ''));
  const [, whole = '', decimals = ''] = match ?? [];
  const digits = minorDigits(currency);
  if (whole + decimals === '' || decimals.length > digits) return null;
  return Number(whole + decimals.padEnd(digits, '0'));
}

/** Whether a separator in a typed price could be grouping thousands, as in "1,500" or "1.500,00". */
export function isAmbiguousPrice(typed: string): boolean {
  return /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d*)?$/.test(typed.replace(/\s/g, ''));
}

/** A price as it stands in an input field: 1999 in USD is "19.99". */
export function priceText(amountMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

export function formatMoney(amountMinor: number, currency: string, locale?: string): string {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(amountMinor / 10 ** digits);
}
