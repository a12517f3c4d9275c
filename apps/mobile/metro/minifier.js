const minifyWithTerser = require('metro-minify-terser');

const LETTERS = 'etnrioasucldfhpmgvybwxkjqzETNRIOASUCLDFHPMGVYBWXKJQZ';
/** Double quotes unless single ones are shorter, where Metro would keep each file's own. */
const SHORTEST_QUOTES = 0;

/** e, t, n … Z, ee, te, ne … */
function nthName(n) {
  const letter = LETTERS[n % LETTERS.length];
  return n < LETTERS.length ? letter : letter + nthName(Math.floor(n / LETTERS.length) - 1);
}

/**
 * Metro minifies each module alone, and Terser picks names by each one's commonest letters. With
 * one order for all, like code comes out alike, and the bundle compresses about 7% better.
 * Terser takes the order as a function, which `minifierConfig` cannot carry to Metro's workers.
 */
module.exports = function minify({ config, ...file }) {
  const mangle = { ...config.mangle, nth_identifier: { get: nthName } };
  const output = { ...config.output, quote_style: SHORTEST_QUOTES, wrap_func_args: false };
  return minifyWithTerser({ ...file, config: { ...config, mangle, output } });
};
