import type { ReactElement } from 'react';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { TextField } from '@/components/forms/TextField';
import { ConversionCard } from '@/components/hours/ConversionCard';
import { TenthsTable } from '@/components/hours/TenthsTable';
import { Screen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { CONVERTER_STRINGS } from '@/constants/strings/hours';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { formatDecimalHours, isTieMinute } from '@/domain/time/decimalHours';
import { useConverter } from '@/hooks/logbook/useConverter';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';

const MAX_DECIMAL_LENGTH = 15;

export function ConverterScreen(): ReactElement {
  const { decimalPlaces } = useSettings();
  const updateSettings = useUpdateSettings();
  const converter = useConverter();
  const { minutes, sourceUnit } = converter;
  const isTie =
    minutes !== null && sourceUnit === 'duration' && decimalPlaces === 1 && isTieMinute(minutes);

  return (
    <Screen title={CONVERTER_STRINGS.title}>
      <ConversionCard converter={converter} />
      <Section>
        <MaskedTimeInput
          acceptsBareMinutes
          format="duration"
          label={CONVERTER_STRINGS.duration}
          hint={CONVERTER_STRINGS.durationHint}
          {...converter.duration}
        />
        <TextField
          isFigure
          selectTextOnFocus
          keyboardType="decimal-pad"
          maxLength={MAX_DECIMAL_LENGTH}
          label={CONVERTER_STRINGS.decimal}
          hint={CONVERTER_STRINGS.decimalHint}
          {...converter.decimal}
        />
        <SegmentedChoice
          label={SETTINGS_STRINGS.decimalPlaces}
          values={[1, 2]}
          valueLabels={SETTINGS_STRINGS.decimalPlaceLabels}
          value={decimalPlaces}
          onChange={(value) => updateSettings({ decimalPlaces: value })}
        />
        {isTie && (
          <Banner
            tone="info"
            message={CONVERTER_STRINGS.formatTie(formatDecimalHours(minutes, 2))}
          />
        )}
      </Section>
      <TenthsTable minutes={minutes} />
    </Screen>
  );
}
