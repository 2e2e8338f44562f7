import { Platform, type Role, type ViewProps } from 'react-native';

// React Native maps neither `tab` nor `tablist` to an iOS trait. A native tab is a button in a
// view with the tab bar trait, which only `accessibilityRole` can set.
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_LIST_PROPS: Pick<ViewProps, 'role' | 'accessibilityRole'> =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
