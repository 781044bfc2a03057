import type { IconName } from '../primitives/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}
