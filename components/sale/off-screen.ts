import type { ViewStyle } from 'react-native';

/** Only a browser can be told to skip a row while it is out of view. */
export const SKIPPED_OFF_SCREEN: ViewStyle = {};
