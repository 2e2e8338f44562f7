import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { CandidatesSheet, type UncertainValueProps } from './CandidatesSheet';

interface Props extends PropsWithChildren<UncertainValueProps> {
  label: string;
  className?: string;
}

/** Renders the sheet in place, because iOS presents a second modal only from inside the first. */
export function CandidatesButton({ label, className, children, ...props }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(
          'min-h-target min-w-target max-w-full justify-center py-3 active:opacity-60',
          className,
        )}
      >
        {children}
      </Pressable>
      {isOpen && <CandidatesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
