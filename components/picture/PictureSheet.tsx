import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { BirthProfile } from '@/lib/contract/records';
import { listBirthLines } from '@/lib/features/picture/birth-lines';
import { useSharePicture } from '@/lib/features/picture/use-share-picture';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { BirthDetailsSwitch } from './BirthDetailsSwitch';
import { PictureFrame, type PictureContent } from './PictureFrame';

export interface PictureProps extends PictureContent {
  /** The charts that the picture shows. The user can choose to add their birth details. */
  profiles?: BirthProfile[];
}

/** The preview, which is the view that is captured. Birth details are off each time it opens. */
export function PictureSheet({
  profiles = [],
  onClose,
  ...content
}: PictureProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('picture');
  const locale = useLocale();
  const frameRef = useRef<View>(null);
  const [hasBirthDetails, setHasBirthDetails] = useState(false);
  const sharing = useSharePicture(content.subject);

  const footer = (
    <>
      {sharing.isError && <Notice tone="danger" message={t('failed')} />}
      <Button
        icon="share-outline"
        label={t('share')}
        isBusy={sharing.isPending}
        onPress={() => frameRef.current && sharing.mutate(frameRef.current)}
      />
    </>
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer}>
      {profiles.length > 0 && (
        <BirthDetailsSwitch
          value={hasBirthDetails}
          disabled={sharing.isPending}
          onChange={setHasBirthDetails}
        />
      )}
      <View className="w-full max-w-[400px] self-center overflow-hidden rounded-card border border-border">
        <PictureFrame
          {...content}
          ref={frameRef}
          birthLines={hasBirthDetails ? listBirthLines(profiles, locale) : []}
        />
      </View>
    </Sheet>
  );
}
