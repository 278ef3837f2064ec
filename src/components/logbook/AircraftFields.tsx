import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldPair } from '@/components/forms/FieldPair';
import { TextField } from '@/components/forms/TextField';
import { Footnote, Section } from '@/components/layouts/Section';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import {
  completeAircraftType,
  completeRegistration,
  getAircraftName,
} from '@/domain/logbook/aircraft';
import type { LegForm } from '@/hooks/logbook/useLegForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { MAX_AIRCRAFT_TEXT_LENGTH, type RememberedAircraft } from '@/models/logbook';
import { aircraftCategorySchema } from '@/models/settings';
import { ChoiceChips } from './ChoiceChips';

const MAX_SUGGESTION_COUNT = 3;

export function AircraftFields({ form }: { form: LegForm }): ReactElement {
  const { log, rememberedAircraft, updateLog } = form;
  const profileCategory = SETTINGS_STRINGS.aircraftCategories[useSettings().aircraftCategory];

  function selectAircraft(aircraft: RememberedAircraft): void {
    const { registration, aircraftType, aircraftCategory } = aircraft;
    updateLog({ registration, aircraftType, aircraftCategory });
  }

  return (
    <Section title={STRINGS.aircraft}>
      <FieldPair>
        <TextField
          label={STRINGS.registration}
          autoCapitalize="characters"
          maxLength={MAX_AIRCRAFT_TEXT_LENGTH}
          value={log.registration ?? ''}
          onChangeText={(text) => updateLog(completeRegistration(rememberedAircraft, text))}
        />
        <TextField
          label={STRINGS.aircraftType}
          autoCapitalize="characters"
          maxLength={MAX_AIRCRAFT_TEXT_LENGTH}
          value={log.aircraftType ?? ''}
          onChangeText={(text) => updateLog(completeAircraftType(rememberedAircraft, text))}
        />
      </FieldPair>
      {rememberedAircraft.length > 1 && (
        <View className="-my-2">
          <ChipRow>
            {rememberedAircraft.slice(0, MAX_SUGGESTION_COUNT).map((aircraft) => (
              <Chip
                key={getAircraftName(aircraft)}
                icon="history"
                label={getAircraftName(aircraft)}
                accessibilityLabel={STRINGS.formatUseAircraft(getAircraftName(aircraft))}
                onPress={() => selectAircraft(aircraft)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ChoiceChips
        values={aircraftCategorySchema.options}
        valueLabels={SETTINGS_STRINGS.aircraftCategories}
        value={log.aircraftCategory}
        onChange={(aircraftCategory) => updateLog({ aircraftCategory })}
      />
      <Footnote>
        {log.aircraftCategory
          ? STRINGS.categoryEffect
          : STRINGS.formatProfileCategory(profileCategory)}
      </Footnote>
    </Section>
  );
}
