import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExternalLinkRow } from '@/components/links/ExternalLinkRow';
import { Badge } from '@/components/ui/Badge';
import { useSponsor } from '@/lib/features/ads/use-sponsor';

/** The production AdSlot: one of the operator's own sponsor banners. */
export function SponsorSlot(): ReactElement | null {
  const { t } = useTranslation('ads');
  const sponsor = useSponsor();
  if (!sponsor) return null;
  return (
    <View className="w-full max-w-column self-center rounded-card border border-border">
      <ExternalLinkRow
        url={sponsor.link}
        label={sponsor.title}
        description={sponsor.line}
        leading={<Badge label={t('label')} />}
      />
    </View>
  );
}
