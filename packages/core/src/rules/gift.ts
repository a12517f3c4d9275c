import { readAnswers, type GiftWords } from './gift-answers.ts';
import { hideEscapes, isHtml, restoreEscapes, toPlainText } from './gift-text.ts';
import { accept, joinLines, leaveOut, type Line, type Reading } from './question-readings.ts';

// GIFT: "::Title:: Question {=right ~wrong #feedback ####explanation}", with blank lines between.

const CATEGORY = /^\$CATEGORY\s*:/i;
const UNNAMED_CATEGORY = /^(\$\w+\$|top|Default for .*)$/;
const MISSING_WORD = '_____';

type Block = [Line, ...Line[]];

function withoutComments(lines: Line[]): Line[] {
  const kept: Line[] = [];
  let afterBlank = false;
  for (const line of lines) {
    afterBlank ||= line.afterBlank;
    if (line.text.startsWith('//')) continue;
    kept.push({ number: line.number, text: hideEscapes(line.text), afterBlank });
    afterBlank = false;
  }
  return kept;
}

/** A blank line parts questions, unless answers carry on below it. */
function toParagraphs(lines: Line[]): Block[] {
  const paragraphs: Block[] = [];
  let isOpen = false;
  for (const line of lines) {
    const current = paragraphs.at(-1);
    const carriesOn = isOpen && /^[=~#}]/.test(line.text);
    const standsAlone = CATEGORY.test(line.text) || CATEGORY.test(current?.[0].text ?? '');
    if (current && !standsAlone && (carriesOn || !line.afterBlank)) current.push(line);
    else paragraphs.push([line]);
    if (/[{}]/.test(line.text)) isOpen = line.text.lastIndexOf('{') > line.text.lastIndexOf('}');
  }
  return paragraphs;
}

/** Parts questions that were typed without a blank line between them. */
function toBlocks(paragraph: Block): Block[] {
  const lastOpening = paragraph.map(({ text }) => text.includes('{')).lastIndexOf(true);
  const blocks: Block[] = [];
  let stage: 'asking' | 'answering' | 'done' = 'asking';
  for (const [index, line] of paragraph.entries()) {
    const opens = line.text.includes('{');
    const isNext: boolean =
      (stage === 'done' && index <= lastOpening) ||
      (stage === 'answering' && opens && !/^[=~#]/.test(line.text)) ||
      line.text.startsWith('::');
    const current = blocks.at(-1);
    if (current && !isNext) current.push(line);
    else blocks.push([line]);
    if (isNext) stage = 'asking';
    if (opens) stage = 'answering';
    if (line.text.includes('}')) stage = 'done';
  }
  return blocks;
}

/** The last part of a path such as "$course$/top/Tables/Joins". */
function tagOf(categoryLine: string): string | null {
  const name = restoreEscapes(categoryLine.replace(CATEGORY, '')).split('/').at(-1)?.trim();
  return name && !UNNAMED_CATEGORY.test(name) ? name : null;
}

interface Setting {
  words: GiftWords;
  outcomeTag: string | null;
  isFirst: boolean;
}

function readBlock(block: Block, { words, outcomeTag, isFirst }: Setting): Reading {
  const first = { ...block[0], text: restoreEscapes(block[0].text) };
  const [, title = '', source = ''] = /^(?:::(.*?)::)?(.*)$/s.exec(joinLines(block)) ?? [];
  if (!/[{}]/.test(source)) return leaveOut(first, isFirst ? 'heading' : 'notAQuestion');
  const parts = /^([^{}]*)\{([^{}]*)\}([^{}]*)$/.exec(source);
  if (!parts) return leaveOut(first, 'braces');

  const [, before = '', inside = '', after = ''] = parts;
  const toText = (part: string): string => toPlainText(part, isHtml(before));
  const [body = '', ...general] = inside.split('####');
  const answers = readAnswers(body.trim(), toText, words);
  if (typeof answers === 'string') return leaveOut(first, answers);

  const asked = toText(after) === '' ? before : before + MISSING_WORD + after;
  const explanation = [...general.map(toText), ...answers.feedback].join('\n');
  const prompt = toText(asked) || toText(title);
  const hasPicture = /<img\b/i.test(source);
  const mayHoldTitle = isFirst && before.trim().includes('\n');
  return accept(
    first,
    { ...answers.fields, prompt, explanation, outcomeTag },
    hasPicture ? 'pictureDropped' : (answers.note ?? (mayHoldTitle ? 'severalLines' : undefined)),
  );
}

/** A category becomes the outcome tag of the questions below it. */
export function readGift(lines: Line[], words: GiftWords): Reading[] {
  const readings: Reading[] = [];
  let outcomeTag: string | null = null;
  for (const block of toParagraphs(withoutComments(lines)).flatMap(toBlocks)) {
    if (CATEGORY.test(block[0].text)) outcomeTag = tagOf(block[0].text);
    else readings.push(readBlock(block, { words, outcomeTag, isFirst: readings.length === 0 }));
  }
  return readings;
}
