import { type Result } from '@/domain/result';
import type { AirTaxiInput } from '@/models/dutyInput';
import type { DutyLimit } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { calculateDutyLimit, type DutyLimitErrorCode } from './calculateDutyLimit';

export function calculateAirTaxiLimit(
  inputs: AirTaxiInput,
  settings: AppSettings,
  entries: readonly RosterEntry[] = [],
): Result<DutyLimit, DutyLimitErrorCode> {
  return calculateDutyLimit({ kind: 'taxi', inputs, settings }, entries);
}
