import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { ChoiceChips } from '@/components/logbook/ChoiceChips';
import { AppButton } from '@/components/primitives/AppButton';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { CAREER_STRINGS as STRINGS, LOGBOOK_STRINGS } from '@/constants/strings/logbook';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { parseCareerHours } from '@/domain/logbook/openingBalance';
import { type BalanceForm, useBalanceForm } from '@/hooks/logbook/useBalanceForm';
import { useSettings } from '@/hooks/settings/useSettings';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { pilotRoleSchema } from '@/models/legLog';
import { MAX_AIRCRAFT_TEXT_LENGTH } from '@/models/logbook';

const MAX_FIGURE_LENGTH = 12;

export function OpeningBalanceScreen({ route }: ScreenProps<'OpeningBalance'>): ReactElement {
  const form = useBalanceForm(route.params?.balanceId);
  const { draft, updateDraft, deleteBalance } = form;
  const isPilot = useSettings().crewRole === 'flight';
  return (
    <Screen
      title={STRINGS.openingBalance}
      actions={
        deleteBalance && [
          { icon: 'delete-outline', label: COMMON_STRINGS.delete, onPress: deleteBalance },
        ]
      }
      footer={
        <AppButton
          isFlexible
          icon="content-save-outline"
          label={COMMON_STRINGS.save}
          onPress={form.saveBalance}
        />
      }
    >
      <Section>
        <Footnote>{STRINGS.openingBalanceHint}</Footnote>
        <TextField
          label={LEG_LOG_STRINGS.aircraftType}
          autoCapitalize="characters"
          maxLength={MAX_AIRCRAFT_TEXT_LENGTH}
          value={draft.aircraftType}
          onChangeText={(aircraftType) => updateDraft({ aircraftType })}
        />
        {isPilot && (
          <ChoiceChips
            values={pilotRoleSchema.options}
            valueLabels={LEG_LOG_STRINGS.roles}
            value={draft.role}
            onChange={(role) => updateDraft({ role })}
          />
        )}
        <HoursField form={form} field="block" label={STRINGS.blockHours} />
      </Section>
      {isPilot && (
        <Section title={STRINGS.ofWhich}>
          <HoursField form={form} field="night" label={STRINGS.nightHours} />
          <HoursField form={form} field="ifr" label={STRINGS.ifrHours} />
          <TextField
            label={LOGBOOK_STRINGS.landings}
            keyboardType="number-pad"
            maxLength={MAX_FIGURE_LENGTH}
            value={draft.landings}
            error={form.getError('landings')}
            onChangeText={(landings) => updateDraft({ landings })}
          />
        </Section>
      )}
    </Screen>
  );
}

interface HoursFieldProps {
  form: BalanceForm;
  field: 'block' | 'night' | 'ifr';
  label: string;
}

/** Reads the value back, because the app's other time fields take "3000" as 30:00. */
function HoursField({ form, field, label }: HoursFieldProps): ReactElement {
  const minutes = parseCareerHours(form.draft[field]);
  return (
    <TextField
      label={label}
      keyboardType="numbers-and-punctuation"
      maxLength={MAX_FIGURE_LENGTH}
      value={form.draft[field]}
      error={form.getError(field)}
      hint={
        minutes === null
          ? STRINGS.hoursHint
          : STRINGS.formatHoursReading(
              Math.floor(minutes / MINUTES_PER_HOUR),
              minutes % MINUTES_PER_HOUR,
            )
      }
      onChangeText={(text) => form.updateDraft({ [field]: text })}
    />
  );
}
