import { type ReactElement, useRef } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import { FieldPair } from '@/components/forms/FieldPair';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { Footnote, Section } from '@/components/layouts/Section';
import { ClockChip } from '@/components/roster/form/ClockChip';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import type { LegTimeField } from '@/domain/logbook/legDraftTimes';
import { formatDayCount } from '@/domain/time/clockDisplay';
import type { LegForm } from '@/hooks/logbook/useLegForm';

/** The four times of a leg, or its takeoff and landing where the block times are fixed. */
export function LegTimeFields({ form }: { form: LegForm }): ReactElement {
  const { times, canEditBlockTimes } = form;
  const inputsRef = useRef<Partial<Record<LegTimeField, TextInput | null>>>({});

  function renderField(field: LegTimeField, nextField?: LegTimeField): ReactElement {
    const { text, epochMin, epochDay, isUtc } = times[field];
    const dayCount = epochMin === null ? 0 : epochDay - times.offBlock.epochDay;
    const labelParts = [STRINGS.times[field], formatDayCount(dayCount), isUtc ? '(UTC)' : ''];

    function leaveField(): void {
      // A filled field is skipped, so that the next digits do not replace it.
      if (nextField && times[nextField].text === '') inputsRef.current[nextField]?.focus();
      else Keyboard.dismiss();
    }

    return (
      <MaskedTimeInput
        format="clock"
        label={labelParts.filter(Boolean).join(' ')}
        accessibilityLabel={STRINGS.times[field]}
        value={text}
        error={form.getError(field)}
        ref={(input) => {
          inputsRef.current[field] = input;
        }}
        onChangeText={(nextText) => form.setTimeText(field, nextText)}
        onFocus={() => form.setTypedField(field)}
        onBlur={() => form.setTypedField(null)}
        onFilled={leaveField}
      />
    );
  }

  return (
    <Section>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <ClockChip clock={form.clockSettings.clock} onChange={form.changeClock} />
        {!canEditBlockTimes && (
          <Footnote>{STRINGS.formatBlockTimes(times.offBlock.text, times.onBlock.text)}</Footnote>
        )}
      </View>
      {canEditBlockTimes ? (
        <>
          <FieldPair>
            {renderField('offBlock', 'takeoff')}
            {renderField('takeoff', 'landing')}
          </FieldPair>
          <FieldPair>
            {renderField('landing', 'onBlock')}
            {renderField('onBlock')}
          </FieldPair>
        </>
      ) : (
        <FieldPair>
          {renderField('takeoff', 'landing')}
          {renderField('landing')}
        </FieldPair>
      )}
    </Section>
  );
}
