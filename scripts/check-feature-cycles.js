// Fails when feature folders import each other in a circle. Tables and tests do not count.
// dependency-cruiser's own folder rule would miss a circle that passes through a subfolder.
import { cruise } from 'dependency-cruiser';
import config, { TABLES, TESTS } from '../.dependency-cruiser.js';

const FEATURE = '^apps/[^/]+/src/features/[^/]+';

const { output } = await cruise(['apps'], {
  ...config.options,
  ruleSet: config,
  includeOnly: FEATURE,
  exclude: { path: [TABLES, ...TESTS] },
  collapse: FEATURE,
});
const { modules } = /** @type {import('dependency-cruiser').ICruiseResult} */ (output);
const imports = new Map(modules.map(({ source, dependencies }) => [source, dependencies]));
const visited = new Set();

/**
 * @param {string} feature
 * @param {string[]} importers The features that led here, outermost first.
 */
function visit(feature, importers) {
  if (importers.includes(feature)) {
    const circle = [...importers.slice(importers.indexOf(feature)), feature];
    console.error(`Features import each other: ${circle.join(' → ')}`);
    process.exitCode = 1;
  }
  if (visited.has(feature)) return;
  visited.add(feature);
  for (const { resolved } of imports.get(feature) ?? []) {
    if (resolved !== feature) visit(resolved, [...importers, feature]);
  }
}

for (const feature of imports.keys()) visit(feature, []);
