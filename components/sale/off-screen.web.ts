import type { ViewStyle } from 'react-native';

/** A new line moves every row down, and this spares the browser from painting those out of view again. */
export const SKIPPED_OFF_SCREEN = {
  contentVisibility: 'auto',
  containIntrinsicSize: 'auto 44px',
} as ViewStyle;
