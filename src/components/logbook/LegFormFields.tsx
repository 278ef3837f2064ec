import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/layouts/Section';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import type { LegForm } from '@/hooks/logbook/useLegForm';
import { MAX_REMARKS_LENGTH } from '@/models/legLog';
import { AircraftFields } from './AircraftFields';
import { LegCard } from './LegCard';
import { LegTimeFields } from './LegTimeFields';
import { NightFields, PilotFields } from './PilotFields';

const MAX_FLIGHT_NUMBER_LENGTH = 12;

export function LegFormFields({ form }: { form: LegForm }): ReactElement {
  const { log, hasPilotFields, updateLog } = form;
  return (
    <>
      <LegCard form={form} />
      <LegTimeFields form={form} />
      {!form.storedLeg.isPositioning && <AircraftFields form={form} />}
      {hasPilotFields && <PilotFields form={form} />}
      {hasPilotFields && <NightFields form={form} />}
      <Section>
        <TextField
          label={STRINGS.flightNumber}
          autoCapitalize="characters"
          maxLength={MAX_FLIGHT_NUMBER_LENGTH}
          value={log.flightNumber ?? ''}
          onChangeText={(flightNumber) => updateLog({ flightNumber })}
        />
        <TextField
          multiline
          autoCorrect
          label={STRINGS.remarks}
          maxLength={MAX_REMARKS_LENGTH}
          value={log.remarks ?? ''}
          onChangeText={(remarks) => updateLog({ remarks })}
        />
      </Section>
    </>
  );
}
