import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import type { DutyOptions } from '@/domain/rosterForm/entryDraft';

/** Names the crew type, and each switch that is on. */
export function listDutyOptions(options: DutyOptions): string[] {
  const { crewType, isLongDuty, isExtended, isTrainingFlight } = options;
  return [
    DUTY_FORM_STRINGS.crewTypes[crewType],
    ...(isLongDuty ? [DUTY_FORM_STRINGS.isLongDuty] : []),
    ...(isExtended ? [STRINGS.isExtended] : []),
    ...(isTrainingFlight ? [STRINGS.isTrainingFlight] : []),
  ];
}
