import type { ActivityKind } from '@/models/importFormat';

export function isLegKind(kind: ActivityKind): kind is 'leg' | 'positioning' {
  return kind === 'leg' || kind === 'positioning';
}
