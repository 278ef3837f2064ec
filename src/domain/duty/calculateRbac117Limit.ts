import { type Result } from '@/domain/result';
import type { Rbac117Input } from '@/models/dutyInput';
import type { DutyLimit } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { calculateDutyLimit, type DutyLimitErrorCode } from './calculateDutyLimit';

export function calculateRbac117Limit(
  inputs: Rbac117Input,
  settings: AppSettings,
  entries: readonly RosterEntry[] = [],
): Result<DutyLimit, DutyLimitErrorCode> {
  return calculateDutyLimit({ kind: 'rbac117', inputs, settings }, entries);
}
