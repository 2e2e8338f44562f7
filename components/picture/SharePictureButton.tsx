import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/IconAction';

import { PictureSheet, type PictureProps } from './PictureSheet';

export interface SharePictureProps extends PictureProps {
  /** True inside a `GradientCard`. */
  isOnHero?: boolean;
}

/** Opens the preview of a picture. `children` are rendered only while it is open. */
export function SharePictureButton({ isOnHero, ...picture }: SharePictureProps): ReactElement {
  const { t } = useTranslation('picture');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="share-outline"
        color={isOnHero ? 'onHeroAccent' : 'accent'}
        label={t('open', { subject: picture.subject })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PictureSheet {...picture} onClose={() => setIsOpen(false)} />}
    </>
  );
}
