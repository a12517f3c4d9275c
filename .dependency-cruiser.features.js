// A second pass, since a rule about folders cannot leave out some of their files.
import base, { TABLES, TESTS } from './.dependency-cruiser.js';

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'no-cycles-between-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '/features/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    ...base.options,
    includeOnly: '^apps/[^/]+/src/features/',
    exclude: { path: [TABLES, ...TESTS] },
  },
};
