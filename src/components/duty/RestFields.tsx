import type { ReactElement } from 'react';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { assumesTripEndAtBase } from '@/domain/duty/toDutyEntry';
import { FAR_ZONE_COUNT } from '@/domain/rules/figures';
import { toEpochMin } from '@/domain/time/instant';
import { countZonesBetween } from '@/domain/time/zone';
import type { DutyFormProps } from '@/hooks/duty/useDutyForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { ZONES_CROSSED_RANGE } from '@/models/dutyInput';

/** The inputs that change only the rest after the duty. */
export function RestFields({ form }: DutyFormProps): ReactElement | null {
  const { input, choices, updateChoices, usesInput } = form;
  const settings = useSettings();
  if ('status' in input || !usesInput('zonesCrossed')) return null;

  const { reportUtc, timeZone, cutoffTimeZone = timeZone } = input;
  const minZoneCount = countZonesBetween(toEpochMin(reportUtc), timeZone, cutoffTimeZone);
  const zoneCount = Math.max(minZoneCount, choices.zonesCrossed);
  const countsWholeTrip = usesInput('endsTripAtBase');
  return (
    <>
      <Stepper
        label={LABELS.zonesCrossed}
        hint={countsWholeTrip ? LABELS.tripZonesHint : LABELS.dutyZonesHint}
        range={{ ...ZONES_CROSSED_RANGE, min: minZoneCount }}
        value={zoneCount}
        onChange={(zonesCrossed) => updateChoices({ zonesCrossed })}
      />
      {countsWholeTrip && zoneCount >= FAR_ZONE_COUNT && (
        <SwitchRow
          label={LABELS.endsTripAtBase}
          value={choices.endsTripAtBase ?? assumesTripEndAtBase(input, settings)}
          onChange={(endsTripAtBase) => updateChoices({ endsTripAtBase })}
        />
      )}
    </>
  );
}
