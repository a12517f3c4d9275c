import MarkdownIt, { type Token } from 'markdown-it';

export type MarkdownInline =
  | { type: 'text'; text: string }
  | { type: 'code'; text: string }
  | { type: 'break' }
  | { type: 'bold'; children: MarkdownInline[] }
  | { type: 'italic'; children: MarkdownInline[] }
  /** `href` starts with `https://` or `mailto:`. */
  | { type: 'link'; href: string; children: MarkdownInline[] };

export type MarkdownBlock =
  | { type: 'paragraph'; children: MarkdownInline[] }
  | { type: 'heading'; level: 1 | 2 | 3; children: MarkdownInline[] }
  /** `start` is the first item's number, and null for bullets. */
  | { type: 'list'; start: number | null; items: MarkdownBlock[][] }
  | { type: 'quote'; children: MarkdownBlock[] }
  | { type: 'codeBlock'; text: string };

/** Emphasis inside this many others is drawn plain, so that the tree stays shallow. */
const DEEPEST_EMPHASIS = 6;

// Whatever is not switched on, HTML included, stays the text that was typed.
// The web app lacks the other rules: see apps/mobile/metro/unused-code.js.
const parser = new MarkdownIt('zero', { linkify: true })
  .enable(['heading', 'list', 'blockquote', 'fence'])
  .enable(['emphasis', 'backticks', 'newline', 'escape', 'link', 'autolink', 'linkify']);
parser.validateLink = (url) => /^(https:\/\/|mailto:)/i.test(url);

type Tokens = ArrayIterator<Token>;

/** Reads up to the token that closes the enclosing one. */
function readInlines(tokens: Tokens, depth = 0): MarkdownInline[] {
  const nodes: MarkdownInline[] = [];
  let flattened = 0;
  for (const token of tokens) {
    if (token.nesting === -1 && flattened === 0) break;
    if (token.nesting !== 0 && depth === DEEPEST_EMPHASIS) flattened += token.nesting;
    else if (token.nesting === 1) nodes.push(toSpan(token, readInlines(tokens, depth + 1)));
    else if (token.type === 'code_inline') nodes.push({ type: 'code', text: token.content });
    else if (token.tag === 'br') nodes.push({ type: 'break' });
    else if (token.content !== '') nodes.push({ type: 'text', text: token.content });
  }
  return nodes;
}

function toSpan(opening: Token, children: MarkdownInline[]): MarkdownInline {
  if (opening.tag === 'a') return { type: 'link', href: opening.attrGet('href') ?? '', children };
  return { type: opening.tag === 'strong' ? 'bold' : 'italic', children };
}

function readUntilClosed<Node>(tokens: Tokens, read: (token: Token) => Node): Node[] {
  const nodes: Node[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) break;
    nodes.push(read(token));
  }
  return nodes;
}

function readBlocks(tokens: Tokens): MarkdownBlock[] {
  const readItems = () => readUntilClosed(tokens, () => readBlocks(tokens));
  const readLine = () =>
    readUntilClosed(tokens, ({ children }) => readInlines((children ?? []).values())).flat();

  return readUntilClosed(tokens, (token): MarkdownBlock => {
    switch (token.tag) {
      case 'p':
        return { type: 'paragraph', children: readLine() };
      case 'ul':
        return { type: 'list', start: null, items: readItems() };
      case 'ol':
        return { type: 'list', start: Number(token.attrGet('start') ?? 1), items: readItems() };
      case 'blockquote':
        return { type: 'quote', children: readBlocks(tokens) };
      case 'code':
        return { type: 'codeBlock', text: token.content.trimEnd() };
      case 'h1':
        return { type: 'heading', level: 1, children: readLine() };
      case 'h2':
        return { type: 'heading', level: 2, children: readLine() };
      default:
        return { type: 'heading', level: 3, children: readLine() };
    }
  });
}

/** Every string in the tree is plain text, which a page still has to escape. */
export function parseMarkdown(source: string): MarkdownBlock[] {
  return readBlocks(parser.parse(source, {}).values());
}

function inlineText(node: MarkdownInline): string {
  if (node.type === 'break') return ' ';
  return 'text' in node ? node.text : node.children.map(inlineText).join('');
}

function blockText(block: MarkdownBlock): string {
  if (block.type === 'codeBlock') return block.text;
  if (block.type === 'list') return block.items.flat().map(blockText).join(' ');
  if (block.type === 'quote') return block.children.map(blockText).join(' ');
  return block.children.map(inlineText).join('');
}

/** The words alone, on one line, for excerpts and link previews. */
export function plainText(source: string): string {
  return parseMarkdown(source).map(blockText).join(' ').replace(/\s+/g, ' ').trim();
}
