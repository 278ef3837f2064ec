import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { maskTime } from '@/components/forms/maskTime';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TIME_STRINGS } from '@/constants/strings/time';
import { PRIOR_HOURS_STRINGS as STRINGS, TOTALS_STRINGS } from '@/constants/strings/totals';
import { formatDay } from '@/domain/time/calendarDay';
import { getFirstEpochDay } from '@/domain/time/calendarMonth';
import { formatDuration } from '@/domain/time/typedTime';
import { type PriorHoursInput, usePriorHoursForm } from '@/hooks/totals/usePriorHoursForm';

const FIELD_NAMES = ['workMin', 'flightMin'] as const;

/** The hours that the roster does not hold, which the cumulative limits need. */
export function PriorHoursScreen(): ReactElement {
  const { inputs, hasSaveFailed, fillEmptyWithZero, saveHours } = usePriorHoursForm();
  const hasError = hasSaveFailed && inputs.some(({ error }) => error);
  return (
    <Screen
      title={STRINGS.title}
      footer={
        <>
          {hasError && (
            <View className="w-full">
              <Banner tone="error" message={COMMON_STRINGS.fixErrors} />
            </View>
          )}
          <AppButton
            isFlexible
            mode="outlined"
            label={STRINGS.fillWithZero}
            onPress={fillEmptyWithZero}
          />
          <AppButton
            isFlexible
            icon="content-save-outline"
            label={COMMON_STRINGS.save}
            onPress={saveHours}
          />
        </>
      }
    >
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {STRINGS.introduction}
      </AppText>
      {FIELD_NAMES.map((name) => (
        <Section key={name} title={STRINGS.sections[name]}>
          <View className="flex-row flex-wrap justify-between gap-y-2">
            {inputs
              .filter((input) => input.name === name)
              .map((input) => (
                <MonthField key={input.month} {...input} showsError={hasSaveFailed} />
              ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

function MonthField(props: PriorHoursInput & { showsError: boolean }): ReactElement {
  const { month, name, text, error, rosterMin, setText, showsError } = props;
  const [isFocused, setIsFocused] = useState(false);
  const label = formatDay(getFirstEpochDay(month), 'MMM y');
  const measure = TOTALS_STRINGS.measures[name === 'workMin' ? 'work' : 'flight'];
  return (
    <View className="w-[48%]">
      <TextField
        isFigure
        keyboardType="number-pad"
        placeholder={TIME_STRINGS.placeholder}
        label={label}
        accessibilityLabel={STRINGS.formatAccessibilityLabel(measure, label)}
        value={text}
        error={isFocused && !showsError ? null : error}
        hint={rosterMin > 0 ? STRINGS.formatRosterHours(formatDuration(rosterMin)) : undefined}
        selectTextOnFocus={!isFocused && text !== ''}
        onChangeText={(nextText) => setText(maskTime(nextText))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
