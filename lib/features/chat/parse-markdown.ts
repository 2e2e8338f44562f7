import type { Token } from 'markdown-it';

import { tokenizeMarkdown } from './tokenize-markdown';

/** Each block and span is a native view or text node. Past this count a reply is not formatted. */
const MAX_NODE_COUNT = 2000;

export type SpanStyle = 'strong' | 'em' | 'code';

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

function formatLinkTarget(link: Token): string {
  return [link.attrGet('href'), link.attrGet('title')].filter(Boolean).join(' ');
}

function convertSpans(tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  const depths = { strong: 0, em: 0 };
  let linkTarget = '';
  for (const token of tokens) {
    const { type, tag, content } = token;
    const styles = (['strong', 'em'] as const).filter((style) => depths[style] > 0);
    if (tag === 'strong' || tag === 'em') depths[tag] += token.nesting;
    else if (tag === 'code') spans.push({ text: content, styles: [...styles, 'code'] });
    else if (tag === 'br') spans.push({ text: '\n', styles });
    else if (token.children) spans.push(...convertSpans(token.children));
    else if (content) spans.push({ text: content, styles });
    else if (type === 'link_open') linkTarget = formatLinkTarget(token);
    else if (type === 'link_close' && spans.at(-1)?.text !== linkTarget) {
      spans.push({ text: ` (${linkTarget})`, styles });
    }
  }
  return spans;
}

function convertBlocks(tokens: Token[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  const depths = { li: 0, blockquote: 0 };
  let marker: string | null = null;

  function appendBlock(kind: TextBlock['kind'], spans: TextSpan[]): void {
    blocks.push({ kind, spans, listDepth: depths.li, marker, isQuoted: depths.blockquote > 0 });
    marker = null;
  }

  for (const [index, token] of tokens.entries()) {
    const { type, tag, children } = token;
    // An item with no text of its own, such as "1990.", still shows its marker.
    if (tag === 'li' && marker) appendBlock('paragraph', []);
    if (tag === 'li' || tag === 'blockquote') depths[tag] += token.nesting;

    if (type === 'list_item_open') {
      // `info` is the number as written, so a list is never renumbered.
      marker = token.info ? `${token.info}${token.markup}` : '•';
    } else if (tag === 'code') {
      appendBlock('code', [{ text: token.content.trimEnd(), styles: [] }]);
    } else if (children) {
      const isHeading = tokens[index - 1].type === 'heading_open';
      appendBlock(isHeading ? 'heading' : 'paragraph', convertSpans(children));
    }
  }
  return blocks;
}

/**
 * The result is only text: HTML stays literal, an image is its alt text, a link shows its URL.
 * `source` is returned unformatted if it exceeds a limit or if formatting would leave no text.
 */
export function parseMarkdown(source: string): TextBlock[] {
  const blocks = convertBlocks(tokenizeMarkdown(source) ?? []);
  const spanCount = blocks.reduce((count, { spans }) => count + spans.length, 0);
  if (spanCount > 0 && blocks.length + spanCount <= MAX_NODE_COUNT) return blocks;
  const spans = [{ text: source, styles: [] }];
  return [{ kind: 'paragraph', spans, listDepth: 0, marker: null, isQuoted: false }];
}

/** A reply without its Markdown syntax, for the clipboard and for Saved. */
export function convertToPlainText(source: string): string {
  const lines = parseMarkdown(source).map(({ spans, listDepth, marker, isQuoted }) => {
    const text = (isQuoted ? '> ' : '') + spans.map((span) => span.text).join('');
    if (listDepth === 0) return `\n${text}`;
    return `${'  '.repeat(listDepth - 1)}${marker ?? ' '} ${text}`.trimEnd();
  });
  return lines.join('\n').trim();
}
