import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useLinkedDate } from '@/components/navigation/use-linked-date';
import type { DateSelection } from '@/lib/features/pickers/use-date-selection';

const DateSelectionContext = createContext<DateSelection | null>(null);

export function useSelectedDate(): DateSelection {
  const selection = use(DateSelectionContext);
  if (!selection) throw new Error('useSelectedDate requires a DateSelectionProvider');
  return selection;
}

interface Props extends PropsWithChildren {
  today: string;
  /** Called when the URL parameter `date` selects a date. */
  onFollowLink: () => void;
}

/**
 * Holds the date without rendering `children` again. On a phone, each render of a ScrollView with a
 * sticky header detaches and reattaches its native scroll listener.
 */
export function DateSelectionProvider({ today, onFollowLink, children }: Props): ReactElement {
  const { linkedDate, ...selection } = useLinkedDate(today);
  const reportFollowedLink = useEffectEvent(onFollowLink);

  useEffect(() => {
    if (linkedDate) reportFollowedLink();
  }, [linkedDate]);

  return <DateSelectionContext value={selection}>{children}</DateSelectionContext>;
}
