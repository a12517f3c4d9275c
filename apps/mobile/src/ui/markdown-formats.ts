/** Text with the part of it that is selected. */
interface Selected {
  text: string;
  start: number;
  end: number;
}

/** Puts the mark round the selection, or takes it off. Marks only work against a word. */
function toggleMark({ text, start, end }: Selected, mark: string): Selected {
  const selection = text.slice(start, end);
  const words = selection.trim();
  const from = start + selection.indexOf(words);
  const before = text.slice(0, from);
  const after = text.slice(from + words.length);
  const isMarked = before.endsWith(mark) && after.startsWith(mark);
  const head = isMarked ? before.slice(0, -mark.length) : before + mark;
  const tail = isMarked ? after.slice(mark.length) : mark + after;
  return { text: head + words + tail, start: head.length, end: head.length + words.length };
}

/** Starts each selected line with the prefix, or takes it off when all have it. */
function togglePrefix({ text, start, end }: Selected, prefix: string): Selected {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
  const lines = text.slice(from, to).split('\n');
  const bare = lines.map((line) => (line.startsWith(prefix) ? line.slice(prefix.length) : line));
  const allHaveIt = lines.every((line) => line.startsWith(prefix));
  const changed = (allHaveIt ? bare : bare.map((line) => prefix + line)).join('\n');
  const caret = from + changed.length;
  return { text: text.slice(0, from) + changed + text.slice(to), start: caret, end: caret };
}

/** Selects the address, ready to be pasted over. Without words, the caret goes where they belong. */
function addLink({ text, start, end }: Selected): Selected {
  const address = 'https://';
  const head = `${text.slice(0, start)}[${text.slice(start, end)}](`;
  const linked = `${head}${address})${text.slice(end)}`;
  if (start === end) return { text: linked, start: start + 1, end: start + 1 };
  return { text: linked, start: head.length, end: head.length + address.length };
}

export const markdownFormats = {
  bold: (selected) => toggleMark(selected, '**'),
  italic: (selected) => toggleMark(selected, '_'),
  heading: (selected) => togglePrefix(selected, '## '),
  bullets: (selected) => togglePrefix(selected, '- '),
  link: addLink,
} satisfies Record<string, (selected: Selected) => Selected>;

export type MarkdownFormat = keyof typeof markdownFormats;
