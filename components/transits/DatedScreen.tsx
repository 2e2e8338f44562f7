import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DateBar } from '@/components/pickers/DateBar';
import { UnsupportedDateNotice } from '@/components/pickers/UnsupportedDateNotice';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useScreenContentStyle, type ScreenWidth } from '@/components/ui/use-screen-content-style';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';

import { DateSelectionProvider, useSelectedDate } from './DateSelectionProvider';

const STICKY_CHILD_INDICES = [1];

interface Props {
  /** `YYYY-MM-DD`. The screen follows it until the user selects another date. */
  today: string;
  width: ScreenWidth;
  title: ReactElement;
  tabs?: ReactNode;
  footer: ReactNode;
  children: (date: string) => ReactNode;
}

function SelectedDateBar(): ReactElement {
  return <DateBar {...useSelectedDate()} />;
}

function SelectedDateContent({ children }: Pick<Props, 'children'>): ReactNode {
  return children(useSelectedDate().date);
}

/** A screen under a sticky date bar. A change of date re-renders only the bar and `children`. */
export function DatedScreen({ today, width, title, tabs, footer, children }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const contentStyle = useScreenContentStyle(width);
  const scrollRef = useRef<ScrollView>(null);

  return (
    <DateSelectionProvider
      today={clampToSupportedDate(today)}
      onFollowLink={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
    >
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // With large text a sticky bar would cover a third of the screen.
        stickyHeaderIndices={isLargeText ? undefined : STICKY_CHILD_INDICES}
        contentContainerStyle={contentStyle}
      >
        {title}
        <View className="bg-page py-2">
          <SelectedDateBar />
        </View>
        <View className="gap-3">
          <UnsupportedDateNotice today={today} />
          {tabs}
          <SelectedDateContent>{children}</SelectedDateContent>
          {footer}
        </View>
      </ScrollView>
    </DateSelectionProvider>
  );
}
