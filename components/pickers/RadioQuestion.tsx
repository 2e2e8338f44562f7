import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

import { RadioRow, type RadioRowProps } from './RadioRow';

interface Props {
  question: string;
  /** Why the question is asked. */
  reason: string;
  options: RadioRowProps[];
  error?: string;
}

export function RadioQuestion({ question, reason, options, error }: Props): ReactElement {
  return (
    <View className="gap-2 rounded-card border border-border bg-actionTint p-3">
      <View>
        <Text variant="subheading">{question}</Text>
        <Text>{reason}</Text>
      </View>
      <View role="radiogroup" aria-label={question}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow key={option.label} {...option} />
          ))}
        </RowGroup>
      </View>
      <FieldError message={error} />
    </View>
  );
}
