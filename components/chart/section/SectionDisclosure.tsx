import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import { Disclosure } from '@/components/ui/Disclosure';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartSectionView } from './ChartSectionView';

interface Props extends PropsWithChildren<Pick<ComponentProps<typeof Disclosure>, 'icon'>> {
  section: ChartSection;
  profileChart: ProfileChart;
}

/** A collapsed section, which is not computed until it is expanded. `children` follow its blocks. */
export function SectionDisclosure({ section, profileChart, icon, children }: Props): ReactElement {
  const locale = useLocale();
  return (
    <Disclosure
      icon={icon}
      label={section.getTitle(locale)}
      description={section.getDescription?.(locale)}
    >
      <ChartSectionView section={section} profileChart={profileChart} />
      {children}
    </Disclosure>
  );
}
