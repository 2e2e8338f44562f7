import type { ReactElement } from 'react';

import { Button } from './Button';

interface Props {
  label: string;
  onPress: () => void;
}

/** Stands in for optional content until it is pressed. */
export function RevealButton({ label, onPress }: Props): ReactElement {
  return (
    <Button
      variant="plain"
      icon="chevron-down-outline"
      label={label}
      className="-my-2 -ml-2 max-w-full self-start"
      onPress={onPress}
    />
  );
}
