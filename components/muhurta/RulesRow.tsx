import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExternalLinkRow } from '@/components/links/ExternalLinkRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { RuleSource } from '@/lib/domain/calendar/muhurta/rules';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { describeRule, getRuleName } from '@/lib/features/muhurta/rule-text';
import type { RuleSelection } from '@/lib/features/muhurta/use-muhurta-rules';

/** Opens the rules with their switches, grouped by source. */
export function RulesRow({ rules, enabledRules, setRuleEnabled }: RuleSelection): ReactElement {
  const context = useCalendarContext();
  const { t } = context.locale;
  const [isOpen, setIsOpen] = useState(false);

  function renderSource(sourceId: RuleSource): ReactElement {
    const source = context.content.muhurta.sources[sourceId];
    return (
      <RowGroup key={sourceId}>
        <View className="rounded-t-card bg-fill">
          {'url' in source ? (
            <ExternalLinkRow {...source} />
          ) : (
            <View accessible className="flex-row px-4 py-2.5">
              <RowContent {...source} />
            </View>
          )}
        </View>
        {rules
          .filter((rule) => rule.source === sourceId)
          .map((rule, index) => (
            <SwitchRow
              key={index}
              label={getRuleName(rule, context)}
              description={describeRule(rule, context)}
              value={enabledRules.includes(rule)}
              onChange={(isEnabled) => setRuleEnabled(rule, isEnabled)}
            />
          ))}
      </RowGroup>
    );
  }

  return (
    <>
      <ListRow
        icon="options-outline"
        label={t('muhurta:rules.title')}
        description={t('muhurta:rules.summary', {
          enabledCount: enabledRules.length,
          ruleCount: rules.length,
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('muhurta:rules.title')} onClose={() => setIsOpen(false)}>
          <Text variant="muted">{t('muhurta:rules.introduction')}</Text>
          {[...new Set(rules.map(({ source }) => source))].map(renderSource)}
        </Sheet>
      )}
    </>
  );
}
