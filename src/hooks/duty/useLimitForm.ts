import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import type { AppendixEErrorCode } from '@/domain/duty/calculateAppendixELimit';
import type { Result } from '@/domain/result';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { type EntryZone, useEntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type {
  CalculationOf,
  LimitCalculation,
  LimitedCalculation,
} from '@/models/calculationRecord';
import type { CrewType, DutyStart } from '@/models/dutyInput';
import type { DutyLimit } from '@/models/dutyOutput';
import type { AppSettings } from '@/models/settings';

/** The inputs that this hook supplies to every limit screen. */
export type ReportInput = Omit<DutyStart, 'international'>;

export interface LimitForm {
  zone: EntryZone;
  report: TimeFieldState;
  zonesCrossed: number;
  setZonesCrossed(zonesCrossed: number): void;
  outcome: CalculatorOutcome<LimitedCalculation>;
}

interface LimitFormOptions<Kind extends LimitCalculation['kind'], Input> {
  kind: Kind;
  draft?: ReportInput;
  createInput(reportInput: ReportInput): Input;
  calculate(input: Input, settings: AppSettings): Result<DutyLimit, AppendixEErrorCode>;
}

/** Lei 13.475, art. 17: a double crew flies international only. */
export function isInternational(choices: { crewType: CrewType; international: boolean }): boolean {
  return choices.international || choices.crewType === 'double';
}

/** Runs a limit calculation on the typed report time. */
export function useLimitForm<Kind extends LimitCalculation['kind']>(
  options: LimitFormOptions<Kind, CalculationOf<Kind>['inputs']>,
): LimitForm {
  const { kind, draft, createInput, calculate } = options;
  const settings = useSettings();
  const zone = useEntryZone(draft?.timeZone);
  const [zonesCrossed, setZonesCrossed] = useState(draft?.zonesCrossed ?? 0);
  const createInputAt = (reportUtc: string): CalculationOf<Kind>['inputs'] =>
    createInput({ reportUtc, timeZone: zone.localTimeZone, zonesCrossed });

  const report = useTimeField({
    timeZone: zone.entryTimeZone,
    initialUtc: draft?.reportUtc,
    occurrence: 'nearest',
  });

  function getOutcome(): LimitForm['outcome'] {
    if (!report.utc) return createPendingOutcome(report.error, DUTY_FORM_STRINGS.reportPrompt);
    const inputs = createInputAt(report.utc);
    const result = calculate(inputs, settings);
    if (!result.ok) return createInvalidOutcome(DUTY_ERROR_STRINGS[result.errorCode]);
    // TypeScript cannot correlate a generic `kind` with its member of the union.
    return createReadyOutcome({
      kind,
      inputs,
      outputs: result.value,
      settings,
    } as LimitCalculation);
  }

  return { zone, report, zonesCrossed, setZonesCrossed, outcome: getOutcome() };
}
