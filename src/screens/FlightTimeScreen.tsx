import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FlightFormFields } from '@/components/flight/FlightFormFields';
import { ReplacementDialog } from '@/components/flight/ReplacementDialog';
import { CalculatorScreen } from '@/components/layouts/CalculatorScreen';
import { CALCULATOR_TITLES } from '@/constants/strings/duty';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { useFlightForm } from '@/hooks/logbook/useFlightForm';
import { useFlightSaving } from '@/hooks/logbook/useFlightSaving';
import type { ScreenProps } from '@/hooks/useAppNavigation';

const CARD_LABELS = {
  label: FLIGHT_STRINGS.total,
  statLabels: [FLIGHT_STRINGS.day, FLIGHT_STRINGS.night],
};

export function FlightTimeScreen({ route }: ScreenProps<'FlightTime'>): ReactElement {
  const draft = route.params?.draft;
  const form = useFlightForm(draft);
  const { replacementOffer, planSave, markSaved, requestNextLeg } = useFlightSaving(form);
  const startInputRef = useRef<TextInput>(null);
  return (
    <CalculatorScreen
      title={CALCULATOR_TITLES.flight}
      outcome={form.outcome}
      cardLabels={CARD_LABELS}
      planSave={planSave}
      onSaved={markSaved}
      secondaryAction={{
        label: FLIGHT_STRINGS.nextLeg,
        disabled: form.outcome.status !== 'ready',
        async onPress() {
          if (await requestNextLeg()) startInputRef.current?.focus();
        },
      }}
    >
      <FlightFormFields form={form} autoFocus={!draft} startInputRef={startInputRef} />
      {replacementOffer && <ReplacementDialog offer={replacementOffer} />}
    </CalculatorScreen>
  );
}
