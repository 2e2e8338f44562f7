/** A pressable with the role `radio` or `tab`. The web twin adds the keys of those roles. */
export { Pressable as ChoicePressable } from 'react-native';
