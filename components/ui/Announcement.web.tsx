import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** A hidden live region, because `announceForAccessibility` does nothing on the web. */
export function Announcement({ message }: { message: string | undefined }): ReactElement {
  return (
    <Text role="status" className="sr-only">
      {message}
    </Text>
  );
}
