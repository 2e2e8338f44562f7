import MarkdownIt, { type StateCore, type StateInline, type Token } from 'markdown-it';

/** markdown-it drops the content of blocks at this level. A list takes two levels, a quote one. */
const MAX_NESTING = 20;

/** Looks like emphasis, but is content: asterisks as in `2*3*4`, and the rest of a bare URL. */
const LITERAL_PATTERN = /(?<=[a-z\d])(?:\*+(?=\d)|\*(?=[a-z])|:\/\/[^\s\]<>*`]*[a-z\d/])/iy;

function consumeLiteral(state: StateInline, isSilent: boolean): boolean {
  LITERAL_PATTERN.lastIndex = state.pos;
  const literal = LITERAL_PATTERN.exec(state.src)?.[0];
  if (!literal) return false;
  if (!isSilent) state.pending += state.md.utils.unescapeAll(literal);
  state.pos += literal.length;
  return true;
}

function isDelimiterRow(line: string): boolean {
  return /^[ |:-]+$/.test(line) && line.includes('|') && line.includes('-');
}

function joinCells(row: string): string {
  const cells = row
    .trim()
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/);
  return cells.map((cell) => cell.trim()).join(' · ');
}

/** A phone is too narrow for arbitrary tables, so each row becomes a line. */
function flattenTables({ tokens }: StateCore): void {
  for (const token of tokens.filter(({ type }) => type === 'inline')) {
    const lines = token.content.split('\n');
    const headerIndex = lines.findIndex(isDelimiterRow) - 1;
    if (headerIndex < 0) continue;
    const rows = [lines[headerIndex], ...lines.slice(headerIndex + 2)];
    token.content = [...lines.slice(0, headerIndex), ...rows.map(joinCells)].join('\n');
  }
}

// `table` pads every row to the header's width, which is quadratic. `reference` hides lines such as
// "[Moon]: mind". Plain text cannot show `strikethrough`, so a copy would change the meaning.
const parser = new MarkdownIt({ maxNesting: MAX_NESTING }).disable([
  'table',
  'reference',
  'strikethrough',
]);
parser.core.ruler.before('inline', 'flatten_tables', flattenTables);
parser.inline.ruler.before('emphasis', 'literal', consumeLiteral);
// A URL is only displayed, so it needs no percent-encoding.
parser.normalizeLink = (url) => url;

/** Returns null when `source` nests so deeply that the tokens would lack some of its text. */
export function tokenizeMarkdown(source: string): Token[] | null {
  const tokens = parser.parse(source, {});
  return tokens.some(({ level }) => level >= MAX_NESTING - 1) ? null : tokens;
}
