import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { parseMarkdown, type SpanStyle, type TextBlock } from '@/lib/features/chat/parse-markdown';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const BLOCK_VARIANTS = { paragraph: 'prose', heading: 'subheading', code: 'mono' } as const;
const SPAN_CLASSES: Record<SpanStyle, string> = {
  strong: 'font-strong',
  // The typeface has no italics, for which Android would substitute the system font.
  em: 'font-strong',
  code: 'font-mono text-[0.875rem]',
};
const INDENT_WIDTH = 22;
const MAX_INDENT_LEVEL = 3;

function MarkdownBlock({ block }: { block: TextBlock }): ReactElement {
  const { kind, spans, listDepth, marker, isQuoted } = block;
  const indentLevel = Math.min(marker ? listDepth - 1 : listDepth, MAX_INDENT_LEVEL);
  return (
    <View
      className={mergeClasses(
        'flex-row border-line',
        isQuoted && 'border-l-2 pl-3',
        kind === 'code' && 'rounded-control bg-page p-3',
      )}
      style={{ marginLeft: indentLevel * INDENT_WIDTH }}
    >
      {marker ? (
        <Text variant="prose" className="pr-1 text-muted" style={{ minWidth: INDENT_WIDTH }}>
          {marker}
        </Text>
      ) : null}
      <Text selectable variant={BLOCK_VARIANTS[kind]} className="min-w-0 flex-1">
        {spans.map(({ text, styles }, index) => (
          <NativeText key={index} className={styles.map((style) => SPAN_CLASSES[style]).join(' ')}>
            {text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
}

// Each streamed chunk parses the whole reply again, but changes only its last block.
const MemoizedBlock = memo(MarkdownBlock, (previous, next) => isEqual(previous.block, next.block));

export function MarkdownText({ source }: { source: string }): ReactElement {
  return (
    <View className="gap-2">
      {parseMarkdown(source).map((block, index) => (
        <MemoizedBlock key={index} block={block} />
      ))}
    </View>
  );
}
