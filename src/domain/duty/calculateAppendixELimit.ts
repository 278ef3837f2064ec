import { createFailure, type Result } from '@/domain/result';
import type { AppendixEInput } from '@/models/dutyInput';
import type { DutyLimit } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { calculateDutyLimit, type DutyLimitErrorCode } from './calculateDutyLimit';

export type AppendixEErrorCode = DutyLimitErrorCode | 'operatorNotAuthorised';

export function calculateAppendixELimit(
  inputs: AppendixEInput,
  settings: AppSettings,
  entries: readonly RosterEntry[] = [],
): Result<DutyLimit, AppendixEErrorCode> {
  if (!inputs.operatorAuthorised) return createFailure('operatorNotAuthorised');
  return calculateDutyLimit({ kind: 'appE', inputs, settings }, entries);
}
