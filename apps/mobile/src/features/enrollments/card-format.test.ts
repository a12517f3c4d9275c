import { formatCardNumber, formatExpiry } from './card-format';

test.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
])('the card number %j shows as %j', (typed, shown) => {
  expect(formatCardNumber(typed)).toBe(shown);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['123', '12/3'],
  ['12/', '12'],
  ['1/', '01'],
  ['12/305', '12/30'],
  ['1/2030', '01/30'],
  ['12 / 2030', '12/30'],
])('the expiry %j shows as %j', (typed, shown) => {
  expect(formatExpiry(typed)).toBe(shown);
});
