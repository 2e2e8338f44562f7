import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { BODIES, type Body } from '@/lib/domain/astrology/zodiac';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  selectedBody?: Body | null;
  onPress?: (body: Body) => void;
}

/** The key to the abbreviations. With `onPress`, each entry is a button. */
export function BodyKey({ selectedBody, onPress }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const { getBodyAbbreviation, getBodyName } = useLocale().names;

  if (!onPress) {
    return (
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {BODIES.map((body) => (
          <Text key={body} variant="caption">
            <Text variant="caption" className="font-strong text-foreground">
              {getBodyAbbreviation(body)}
            </Text>{' '}
            {getBodyName(body)}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-1">
      {BODIES.map((body) => (
        <Pressable
          key={body}
          role="button"
          aria-label={getBodyName(body)}
          onPress={() => onPress(body)}
          className={mergeClasses(
            'min-h-target min-w-[18.8%] items-center justify-center rounded-control border pb-0.5 pt-1.5 active:opacity-60',
            isLargeText && 'grow px-3',
            body === selectedBody ? 'border-accent bg-accentTint' : 'border-border bg-card',
          )}
        >
          <Text variant="label">{getBodyAbbreviation(body)}</Text>
          <Text variant="caption">{getBodyName(body)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
