import type { IconName } from '@/components/primitives/Icon';
import type { ActivityKind } from '@/domain/rosterForm/entryDraft';

export const ACTIVITY_ICONS: Record<ActivityKind, IconName> = {
  leg: 'airplane',
  positioning: 'seat-passenger',
  ground: 'school-outline',
  reserve: 'account-clock-outline',
};
