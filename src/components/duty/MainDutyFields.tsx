import type { ReactElement } from 'react';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { ChipRow } from '@/components/primitives/Chip';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { getTimeZoneLabel } from '@/constants/timeZones';
import type { DutyFormProps } from '@/hooks/duty/useDutyForm';
import { AcclimatisationFields } from './AcclimatisationFields';
import { CrewTypeField, InternationalField, LegCountField, LocalWoclField } from './DutyFields';

/** The legs and the crew, with only the inputs that the rule set uses for that crew. */
export function CrewFields({ form }: DutyFormProps): ReactElement {
  const { choices, updateChoices, usesInput } = form;
  return (
    <>
      {usesInput('legCount') && (
        <LegCountField
          value={choices.legCount}
          onChange={(legCount) => updateChoices({ legCount })}
        />
      )}
      <CrewTypeField
        value={choices.crewType}
        onChange={(crewType) => updateChoices({ crewType })}
      />
      {usesInput('restClass') && (
        <SegmentedChoice
          isLabelVisible
          label={LABELS.restClass}
          values={[1, 2, 3]}
          valueLabels={LABELS.restClasses}
          value={choices.restClass}
          onChange={(restClass) => updateChoices({ restClass })}
        />
      )}
      {usesInput('pilotCount') && <PilotCountField form={form} />}
    </>
  );
}

export function PilotCountField({ form }: DutyFormProps): ReactElement {
  return (
    <SegmentedChoice
      label={LABELS.pilotCount}
      values={[1, 2]}
      valueLabels={LABELS.pilotCounts}
      value={form.choices.pilotCount}
      onChange={(pilotCount) => form.updateChoices({ pilotCount })}
    />
  );
}

interface TripFieldsProps extends DutyFormProps {
  /** False where the final cut-off's own field has the zone. */
  hasDestination?: boolean;
}

/** The international switch, and what a duty far from the base must not leave folded. */
export function TripFields({ form, hasDestination = true }: TripFieldsProps): ReactElement {
  const { choices, updateChoices, zone, cutoffZone, isInternationalLocked } = form;
  const isInternational = choices.international || isInternationalLocked;
  const hasOwnZone = cutoffZone.localTimeZone !== zone.localTimeZone;
  return (
    <>
      <InternationalField
        timeZones={[zone.localTimeZone, cutoffZone.localTimeZone]}
        value={choices.international}
        isLocked={isInternationalLocked}
        onChange={(international) => updateChoices({ international })}
      />
      {hasDestination && (isInternational || hasOwnZone) && <DestinationChip form={form} />}
      {form.isFarFromBase && <BodyClockFields form={form} />}
    </>
  );
}

function DestinationChip({ form }: DutyFormProps): ReactElement {
  const { localTimeZone, selectLocalZone } = form.cutoffZone;
  return (
    <ChipRow>
      <ZoneChip
        icon="airplane-landing"
        title={LABELS.destinationTitle}
        label={LABELS.formatDestination(getTimeZoneLabel(localTimeZone))}
        timeZone={localTimeZone}
        onChange={selectLocalZone}
      />
    </ChipRow>
  );
}

/** The inputs that decide which zone selects the limit. */
export function BodyClockFields({ form }: DutyFormProps): ReactElement {
  return (
    <>
      {form.usesInput('acclimatisation') && <AcclimatisationFields form={form} />}
      {form.usesInput('usesLocalWocl') && (
        <LocalWoclField
          value={form.choices.usesLocalWocl}
          onChange={(usesLocalWocl) => form.updateChoices({ usesLocalWocl })}
        />
      )}
    </>
  );
}
