import MarkdownIt from 'markdown-it';

// The text inside a GIFT question: its escapes, and the format that it may name.

const ESCAPABLE = '~=#{}:\\n';
const UNESCAPED = '~=#{}:\\\n';
/** Unicode keeps these code points for a program's own use. */
const FIRST_STAND_IN = 0xfdd0;
const STAND_INS = /[\uFDD0-\uFDD7]/g;
const FORMAT = /^\[(html|moodle|plain|markdown)\]/i;

const { unescapeAll } = MarkdownIt('zero').utils;

/** Swaps each escaped character for a stand-in, so that what remains of them is all syntax. */
export function hideEscapes(text: string): string {
  return text
    .replace(STAND_INS, '')
    .replace(/\\([~=#{}:\\n])/g, (_escape, character: string) =>
      String.fromCharCode(FIRST_STAND_IN + ESCAPABLE.indexOf(character)),
    );
}

export function restoreEscapes(text: string): string {
  return text.replace(STAND_INS, (standIn) =>
    UNESCAPED.charAt(standIn.charCodeAt(0) - FIRST_STAND_IN),
  );
}

export function isHtml(text: string): boolean {
  return /^\[html\]/i.test(text.trim());
}

function withoutMarkup(html: string): string {
  const words = html
    .replace(/<br\s*\/?>|<\/(?:p|div|li)>/gi, '\n')
    .replace(/<sup>/gi, '^')
    .replace(/<sub>/gi, '_')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  // It decodes entities, and would take a lone backslash for an escape.
  return unescapeAll(words.replaceAll('\\', '\\\\'));
}

/** A part without a format of its own has the question's. */
export function toPlainText(part: string, questionIsHtml: boolean): string {
  const trimmed = part.trim();
  const text = restoreEscapes(trimmed.replace(FORMAT, ''));
  const hasMarkup = FORMAT.test(trimmed) ? isHtml(trimmed) : questionIsHtml;
  return (hasMarkup ? withoutMarkup(text) : text).trim();
}
