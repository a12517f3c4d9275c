const LONGEST_CARD_NUMBER = 19;

function digitsOf(typed: string): string {
  return typed.replace(/\D/g, '');
}

/** In groups of four. A separator only ever stands before a digit, so Backspace passes it. */
export function formatCardNumber(typed: string): string {
  return digitsOf(typed)
    .slice(0, LONGEST_CARD_NUMBER)
    .replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** As MM/YY, from digits alone or from what autofill gives, such as "1/2030". */
export function formatExpiry(typed: string): string {
  const withTwoDigitMonth = typed.trim().replace(/^([2-9]|1(?=\s*\/))/, '0$1');
  return digitsOf(withTwoDigitMonth)
    .replace(/^(\d\d)20(\d\d)$/, '$1$2')
    .slice(0, 4)
    .replace(/^(\d\d)(?=\d)/, '$1/');
}

export function formatCvc(typed: string): string {
  return digitsOf(typed).slice(0, 4);
}
