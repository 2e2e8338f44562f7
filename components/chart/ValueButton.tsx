import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props extends PropsWithChildren {
  label: string;
  sheetTitle: string;
  /** Mounted only while the sheet is open. */
  sheetContent: ReactNode;
  className?: string;
}

/** Renders its sheet in place, because iOS presents a second modal only from inside the first. */
export function ValueButton({
  label,
  sheetTitle,
  sheetContent,
  className,
  children,
}: Props): ReactElement {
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
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)}>
          {sheetContent}
        </Sheet>
      )}
    </>
  );
}
