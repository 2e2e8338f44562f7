import {
  AYANAMSA_IDS,
  type CalculationOptions,
  castChartWindow,
  type ChartInput,
  type ChartWindow,
  NODE_TYPES,
} from '@/lib/domain/astrology';

import { fitsPrintout } from './fit-printout';
import type { Printout } from './printout';

const SETTING_CAUSES = ['ayanamsa', 'node', 'dashaYear'] as const;
export type SettingCause = (typeof SETTING_CAUSES)[number];
export type ClockCause = 'warTime' | 'daylightSaving' | 'localMeanTime' | 'otherClock' | 'meridiem';

type Options = Required<CalculationOptions>;

/** One interpretation of the recorded birth time. `cause` is null for the profile's own. */
export interface ClockVariant {
  cause: ClockCause | null;
  birth: ChartInput;
}

export interface Hypothesis<Variant extends ClockVariant = ClockVariant> {
  variant: Variant;
  options: Options;
  /** The keys of `options` that differ from the current settings. */
  settingCauses: SettingCause[];
}

/** No printed date distinguishes a sidereal year from 365.25 days, so one stands for both. */
function listOptions({ dashaYear: currentYear }: Options): Options[] {
  const dashaYears = [currentYear, currentYear === 'savana' ? 'julian' : 'savana'] as const;
  return AYANAMSA_IDS.flatMap((ayanamsa) =>
    NODE_TYPES.flatMap((node) => dashaYears.map((dashaYear) => ({ ayanamsa, node, dashaYear }))),
  );
}

/** A printout is cast for one instant, so the tolerance of an approximate time is ignored. */
export function castHypothesis({
  variant,
  options,
}: Pick<Hypothesis, 'variant' | 'options'>): ChartWindow {
  const { instant } = variant.birth;
  return castChartWindow(
    { ...variant.birth, from: instant, to: instant, hasBirthTime: true },
    options,
  );
}

export function countCauses({ variant, settingCauses }: Hypothesis): number {
  return settingCauses.length + (variant.cause ? 1 : 0);
}

/** True when `hypothesis` makes each of the one or more changes of `simpler`, and others too. */
function extendsHypothesis(hypothesis: Hypothesis, simpler: Hypothesis): boolean {
  return (
    countCauses(simpler) > 0 &&
    countCauses(simpler) < countCauses(hypothesis) &&
    (simpler.variant.cause === null || simpler.variant === hypothesis.variant) &&
    simpler.settingCauses.every((key) => simpler.options[key] === hypothesis.options[key])
  );
}

/**
 * The combinations of one clock variant and any settings that give `printout`, fewest causes first,
 * except those that add a needless change to another. The first has no cause if the chart already fits.
 */
export function explainPrintout<Variant extends ClockVariant>(
  printout: Printout,
  variants: Variant[],
  currentOptions: Options,
): Hypothesis<Variant>[] {
  const hypotheses = variants.flatMap((variant) =>
    listOptions(currentOptions).map((options) => ({
      variant,
      options,
      settingCauses: SETTING_CAUSES.filter((key) => options[key] !== currentOptions[key]),
    })),
  );
  const fitting = hypotheses.filter((hypothesis) =>
    fitsPrintout(printout, castHypothesis(hypothesis)),
  );
  return fitting
    .filter((hypothesis) => !fitting.some((simpler) => extendsHypothesis(hypothesis, simpler)))
    .sort((left, right) => countCauses(left) - countCauses(right));
}
