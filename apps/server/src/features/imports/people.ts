import { email as emailField, text } from '@lectern/core/contract/fields';
import type { ColumnUse, ListRow } from '@lectern/core/contract/imports';
import { readListedPhone, type Reading } from '../members/listed-phone.ts';
import type { Line, Table } from './table.ts';

type Row = Omit<ListRow, 'match'>;

const shortText = text(0, 80);

function readEmail(typed: string): Reading {
  if (!typed) return { value: null };
  const { data } = emailField.safeParse(typed);
  // Nobody is there to see a missing ".com" as they would in a form.
  return data && /@.+\.[^.]/.test(data)
    ? { value: data }
    : { value: typed, problem: `“${typed}” is not an e-mail address.` };
}

/** Beside a first or a last name, a column headed "Name" may hold the other, or both. */
function joinName(first: string, name: string, last: string): string {
  if (name && first && last) return name;
  const parts = [
    name.startsWith(`${first} `) ? '' : first,
    name,
    name.endsWith(` ${last}`) ? '' : last,
  ];
  return parts.filter(Boolean).join(' ');
}

function readRow({ row, cells }: Line, table: Table, country: string | null): Row {
  const cell = (wanted: ColumnUse): string =>
    cells.find((value, index) => value && table.columns[index]?.use === wanted) ?? '';
  const name = joinName(cell('firstName'), cell('name'), cell('lastName'));
  const group = cell('group');
  const email = readEmail(cell('email'));
  const phone = readListedPhone(cell('phone'), country);
  const problems = [
    cells.slice(table.headerWidth ?? cells.length).some(Boolean) &&
      'It has more cells than the header. Put quotation marks around text that holds the separator.',
    !name && 'The name is missing.',
    /\p{Cc}/u.test(name + group) && 'Remove the unreadable characters.',
    !shortText.safeParse(name).success && 'The name is longer than 80 characters.',
    !shortText.safeParse(group).success && 'The group is longer than 80 characters.',
    !email.value && !phone.value && 'An e-mail address or a phone number is needed.',
    email.problem,
    phone.problem,
  ];
  const problem = problems.filter(Boolean).join(' ') || null;
  return { row, name, email: email.value, phone: phone.value, group: group || null, problem };
}

/** Each row as it would be stored, or with what is wrong with it. */
export function readPeople(table: Table, country: string | null): Row[] {
  const rowByAddress = new Map<string, number>();
  return table.lines.map((line) => {
    const person = readRow(line, table, country);
    if (person.problem) return person;
    const addresses = [person.email, person.phone].filter((address) => address !== null);
    const taken = addresses.find((address) => rowByAddress.has(address));
    if (taken)
      return { ...person, problem: `${taken} is already in row ${rowByAddress.get(taken)}.` };
    for (const address of addresses) rowByAddress.set(address, person.row);
    return person;
  });
}
