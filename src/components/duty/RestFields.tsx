import type { ReactElement } from 'react';
import type { RestChoices } from '@/hooks/duty/useCrewDutyForm';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { Regulation } from '@/models/settings';
import {
  AcclimatisedField,
  CrewTypeField,
  LocalWoclField,
  LongDutyField,
  ZonesCrossedField,
} from './DutyFields';

interface RestFieldsProps {
  regulation: Regulation | null;
  choices: RestChoices;
  onChange: UpdateChoices<RestChoices>;
}

/** The inputs that `regulation` needs for the rest after a performed duty. */
export function RestFields({ regulation, choices, onChange }: RestFieldsProps): ReactElement {
  const dependsOnCrewType = regulation === 'D' || regulation === 'E';
  const isSingleCrew = choices.crewType === 'single';
  return (
    <>
      {dependsOnCrewType && (
        <CrewTypeField value={choices.crewType} onChange={(crewType) => onChange({ crewType })} />
      )}
      <ZonesCrossedField
        regulation={regulation}
        value={choices.zonesCrossed}
        onChange={(zonesCrossed) => onChange({ zonesCrossed })}
      />
      {regulation === 'B' && (
        <AcclimatisedField
          value={choices.acclimatised}
          onChange={(acclimatised) => onChange({ acclimatised })}
        />
      )}
      {regulation === 'E' && isSingleCrew && (
        <LongDutyField
          value={choices.isLongDuty}
          onChange={(isLongDuty) => onChange({ isLongDuty })}
        />
      )}
      {dependsOnCrewType && isSingleCrew && (
        <LocalWoclField
          value={choices.usesLocalWocl}
          onChange={(usesLocalWocl) => onChange({ usesLocalWocl })}
        />
      )}
    </>
  );
}
