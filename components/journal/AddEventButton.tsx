import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { LifeEventSheet } from './LifeEventSheet';

interface Props extends Pick<ButtonProps, 'variant' | 'className'> {
  profileId: string;
}

export function AddEventButton({ profileId, ...style }: Props): ReactElement {
  const { t } = useTranslation('journal');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...style} icon="add-outline" label={t('addEvent')} onPress={() => setIsOpen(true)} />
      {isOpen && <LifeEventSheet profileId={profileId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
