import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export type SpanStyle = 'strong' | 'em' | 'del' | 'code';

export interface TextSpan {
  text: string;
  styles: SpanStyle[];
}

/** Nested lists and quotes are flattened, so that a reply of any depth renders as one column. */
export interface TextBlock {
  kind: 'paragraph' | 'heading' | 'code';
  spans: TextSpan[];
  /** The number of lists that contain the block. */
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  marker: string | null;
  isQuoted: boolean;
}

function createBlock(kind: TextBlock['kind'], spans: TextSpan[]): TextBlock {
  return { kind, spans, listDepth: 0, marker: null, isQuoted: false };
}

function convertSpans(tokens: Token[], styles: SpanStyle[] = []): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): TextSpan[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return convertSpans(token.tokens, [...styles, token.type]);
      case 'codespan':
        return [{ text: token.text, styles: [...styles, 'code'] }];
      case 'link':
        if (!token.raw.startsWith('[')) return [{ text: token.text, styles }];
        return [...convertSpans(token.tokens, styles), { text: ` (${token.href})`, styles }];
      case 'br':
        return [{ text: '\n', styles }];
      case 'text':
      case 'escape':
      case 'image':
        return [{ text: token.text, styles }];
      default:
        return [{ text: token.raw, styles }];
    }
  });
}

function convertList(list: Tokens.List): TextBlock[] {
  return list.items.flatMap((item, itemIndex) => {
    const marker = list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
    return convertBlocks(item.tokens).map((block, blockIndex) => ({
      ...block,
      listDepth: block.listDepth + 1,
      marker: blockIndex === 0 ? marker : block.marker,
    }));
  });
}

/** A phone is too narrow for arbitrary tables, so each row becomes a line. */
function convertTableRow(cells: Tokens.TableCell[], styles: SpanStyle[]): TextBlock {
  const separator: TextSpan = { text: ' · ', styles: [] };
  const spans = cells.flatMap((cell) => [separator, ...convertSpans(cell.tokens, styles)]);
  return createBlock('paragraph', spans.slice(1));
}

function convertBlocks(tokens: Token[]): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): TextBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
        return [];
      case 'heading':
      case 'paragraph':
        return [createBlock(token.type, convertSpans(token.tokens))];
      case 'text':
        return [createBlock('paragraph', convertSpans(token.tokens ?? [token]))];
      case 'code':
        return [createBlock('code', [{ text: token.text, styles: [] }])];
      case 'blockquote':
        return convertBlocks(token.tokens).map((block) => ({ ...block, isQuoted: true }));
      case 'list':
        return convertList(token);
      case 'table':
        return [
          convertTableRow(token.header, ['strong']),
          ...token.rows.map((cells) => convertTableRow(cells, [])),
        ];
      default:
        return [createBlock('paragraph', [{ text: token.raw.trim(), styles: [] }])];
    }
  });
}

/** The result is only text: HTML stays literal, an image is its alt text, a link shows its URL. */
export function parseMarkdown(source: string): TextBlock[] {
  try {
    return convertBlocks(Lexer.lex(source));
  } catch {
    // Thousands of nested quotes or lists overflow the lexer's stack.
    return [createBlock('paragraph', [{ text: source, styles: [] }])];
  }
}

/** A reply without its Markdown syntax, for the clipboard and for Saved. */
export function convertToPlainText(source: string): string {
  const lines = parseMarkdown(source).map(({ spans, listDepth, marker }) => {
    const text = spans.map((span) => span.text).join('');
    if (listDepth === 0) return `\n${text}`;
    return `${'  '.repeat(listDepth - 1)}${marker ?? ' '} ${text}`;
  });
  return lines.join('\n').trim();
}
