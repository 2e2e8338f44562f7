import { mapUncertain, resolveBirthPanchanga } from '@/lib/domain/astrology';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getLimbName, LIMB_TERMS } from '@/lib/features/panchanga/limb-names';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The five limbs, and a note on how the vara was counted. */
export function describeBirthPanchanga(
  { chartWindow, profile, clock }: ProfileChart,
  locale: Locale,
): { facts: Fact[]; note: string } {
  const { t } = locale;
  const { limbs, hasSunrise } = resolveBirthPanchanga(
    chartWindow,
    profile.birthDate,
    clock.offset.seconds,
  );
  const facts = limbs.map(({ limb, index }) => {
    const label = t(`panchanga:limbs.${limb}`);
    const figure = {
      subject: t('panchanga:birth.subject', { limb: label }),
      text: mapUncertain(index, (value) => getLimbName(limb, value, locale)),
    };
    return { label, term: LIMB_TERMS[limb], figure };
  });
  return { facts, note: t(`panchanga:birth.${hasSunrise ? 'varaRule' : 'noSunrise'}`) };
}
