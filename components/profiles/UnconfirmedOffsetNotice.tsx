import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';

interface Props {
  profileId: string;
  offsetSeconds: number;
}

/** Leads to the Profile Editor, which asks the offset question that the profile never answered. */
export function UnconfirmedOffsetNotice({ profileId, offsetSeconds }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const offset = formatUtcOffset(offsetSeconds);
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t('offset.unconfirmed.message', { offset })}
    >
      <Button
        variant="plain"
        label={t('offset.unconfirmed.action')}
        onPress={() => openRoute(`/profile/${profileId}`)}
        className="-mb-2 -mt-3 max-w-full self-start pl-7"
      />
    </Notice>
  );
}
