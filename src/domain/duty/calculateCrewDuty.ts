import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { DutyItem } from '@/domain/roster/rosterItem';
import { findSpanError, type SpanErrorCode, toEpochMin } from '@/domain/time/instant';
import { getLengthMin } from '@/domain/time/interval';
import type { CrewDutyInput } from '@/models/dutyInput';
import type { CrewDutyOutput } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import {
  createCalculatorDuty,
  type DutyInputErrorCode,
  evaluateCalculatorDuty,
  findInputError,
} from './calculatorDuty';
import { countDuty, createDutyOutput } from './calculatorOutput';

export type CrewDutyErrorCode = DutyInputErrorCode | SpanErrorCode;

export function calculateCrewDuty(
  inputs: CrewDutyInput,
  settings: AppSettings,
  entries: readonly RosterEntry[] = [],
): Result<CrewDutyOutput, CrewDutyErrorCode> {
  const errorCode =
    findInputError(inputs, settings) ??
    findSpanError(toEpochMin(inputs.reportUtc), toEpochMin(inputs.lastCutoffUtc));
  if (errorCode) return createFailure(errorCode);

  const item = evaluateCalculatorDuty(
    createCalculatorDuty({ kind: 'duty', inputs, settings }, entries),
  );
  const dutyMin = getLengthMin(item.duty);
  if (!settings.applicableRegulation) {
    return createSuccess({
      ...createElapsedOutput(item),
      dutyMin,
      countedDuty: null,
      minimumRest: null,
    });
  }
  const countedDuty = item.duty.ruleSet.night && countDuty(item);
  return createSuccess({ ...createDutyOutput(item), dutyMin, countedDuty });
}

/** Until a regulation is chosen, no minute is night. */
function createElapsedOutput(item: DutyItem): ReturnType<typeof createDutyOutput> {
  const ruleSet = { ...item.duty.ruleSet, night: null };
  return createDutyOutput(item, { ...item, duty: { ...item.duty, ruleSet } });
}
