import { currencies, currencyName } from '@lectern/core/rules/money';
import type { Option } from '@/ui/option';

export const currencyOptions: Option[] = currencies.map((code) => ({
  value: code,
  label: code,
  detail: currencyName(code),
}));
