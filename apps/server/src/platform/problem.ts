import { STATUS_CODES } from 'node:http';
import { problems, type ProblemCode } from '@lectern/core/contract';
import type { ProblemDocument } from '@lectern/core/contract/system';

interface Particulars {
  values?: ProblemDocument['values'];
  fields?: ProblemDocument['fields'];
  /** The input field beside which the problem's own sentence belongs. */
  field?: string;
}

/** A refusal that the client is told about. Any other error is a 500. */
export class Problem extends Error {
  readonly document: ProblemDocument;

  constructor(code: ProblemCode, { values, fields, field }: Particulars = {}) {
    const [status, sentence] = problems[code];
    const detail = sentence.replace(/\{\{(\w+)\}\}/g, (_match, name: string) =>
      String(values?.[name]),
    );
    super(detail);
    this.document = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail,
      values,
      fields: field ? { [field]: detail } : fields,
    };
  }
}

export function invalidField(field: string, message: string): Problem {
  return new Problem('invalid_input', { fields: { [field]: message } });
}

/** The first row of a query, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Problem('not_found');
  return row;
}
