import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line, shown by Select. */
  hint?: string;
}

/** ChipRow, SegmentBar and Select take the same props, so one can stand in for another. */
export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}
