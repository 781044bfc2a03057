import type { SourceType } from '@/shared/api';
import type { IconName } from '@/shared/ui';

export const SOURCE_ICONS: Record<SourceType, IconName> = {
  regular: 'heart',
  fleet: 'car-sport',
  agency: 'business',
  referral: 'people',
  dispatch_group: 'chatbubbles',
  other: 'briefcase',
};
