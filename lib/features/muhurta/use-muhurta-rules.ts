import { listPossibleValues, resolvePlacement } from '@/lib/domain/astrology';
import type { MuhurtaPurpose, TravelDirection } from '@/lib/domain/calendar/customs';
import { createPersonalRules } from '@/lib/domain/calendar/muhurta/personal-rules';
import { listMuhurtaRules, type MuhurtaRule } from '@/lib/domain/calendar/muhurta/rules';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useChoice } from '@/lib/platform/settings/use-choice';

export interface RuleSelection {
  rules: MuhurtaRule[];
  enabledRules: MuhurtaRule[];
  /** A personal rule is switched for both profiles together. */
  setRuleEnabled: (rule: MuhurtaRule, isEnabled: boolean) => void;
}

function listProfileRules({ profile, chartWindow }: ProfileChart): MuhurtaRule[] {
  const { nakshatra, sign } = resolvePlacement(chartWindow, 'moon');
  return createPersonalRules(profile.name, {
    nakshatra: listPossibleValues(nakshatra),
    moonSign: listPossibleValues(sign),
  });
}

function getRuleKey(purpose: MuhurtaPurpose, { id }: MuhurtaRule): string {
  return `${purpose}/${id}`;
}

/** The rules of a search. Those that are switched off are remembered for each purpose. */
export function useMuhurtaRules(
  purpose: MuhurtaPurpose,
  direction: TravelDirection | null,
  profileCharts: ProfileChart[] | undefined,
): RuleSelection {
  const [disabledKeys, setDisabledKeys] = useChoice('disabledMuhurtaRules');
  const rules = [
    ...listMuhurtaRules(purpose, direction),
    ...(profileCharts ?? []).flatMap(listProfileRules),
  ];
  const enabledRules = rules.filter((rule) => !disabledKeys.includes(getRuleKey(purpose, rule)));

  function setRuleEnabled(rule: MuhurtaRule, isEnabled: boolean): void {
    const key = getRuleKey(purpose, rule);
    const otherKeys = disabledKeys.filter((other) => other !== key);
    setDisabledKeys(isEnabled ? otherKeys : [...otherKeys, key]);
  }

  return { rules, enabledRules, setRuleEnabled };
}
