import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { getPlaceName } from '@/lib/features/panchanga/place-almanac';

interface Props extends PropsWithChildren {
  title: string;
  onChangePlace: () => void;
}

/** The title of a screen that is calculated for a place. `children` are its further actions. */
export function PlaceTitle({ title, onChangePlace, children }: Props): ReactElement {
  const { place, locale } = useCalendarContext();
  return (
    <ScreenTitle title={title} subtitle={getPlaceName(place, locale)}>
      <View className="-mr-2 flex-row">
        <IconAction
          icon="location-outline"
          color="accent"
          label={locale.t('panchanga:place.change')}
          onPress={onChangePlace}
        />
        {children}
      </View>
    </ScreenTitle>
  );
}
