import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { CREW_REST_CARD_LABELS } from '@/components/duty/CrewRestCard';
import { LocalTimeField } from '@/components/duty/DutyFields';
import { DurationField } from '@/components/forms/DurationField';
import { MinutesChip } from '@/components/forms/MinutesChip';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { CalculatorScreen } from '@/components/layouts/CalculatorScreen';
import { Section } from '@/components/layouts/Section';
import { ChipRow } from '@/components/primitives/Chip';
import { CREW_REST_STRINGS as LABELS } from '@/constants/strings/crewRest';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { getRuleLabel } from '@/domain/rules/ruleTexts';
import { useCrewRestForm } from '@/hooks/duty/useCrewRestForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { CREW_COUNT_RANGE } from '@/models/dutyInput';

const EXCLUDED_RANGE_MIN = { min: 0, max: 240 };

export function CrewRestScreen({ route }: ScreenProps<'CrewRest'>): ReactElement {
  const { draft, title } = route.params ?? {};
  const form = useCrewRestForm(draft);
  const { choices, updateChoices } = form;
  const flightTimeRef = useRef<TextInput>(null);
  return (
    <CalculatorScreen
      title={CALCULATOR_TITLES.rest}
      recordTitle={title}
      citationId="B117.13"
      outcome={form.outcome}
      cardLabels={CREW_REST_CARD_LABELS}
    >
      <Section>
        <LocalTimeField
          label={LABELS.takeoff}
          field={form.takeoff}
          zone={form.zone}
          autoFocus={!draft}
          nextInputRef={flightTimeRef}
        />
        <DurationField label={LABELS.flightTime} field={form.flightTime} inputRef={flightTimeRef} />
        <ChipRow>
          <MinutesChip
            icon="airplane-takeoff"
            label={LABELS.excludedAfterTakeoff}
            hint={LABELS.excludedHint}
            range={EXCLUDED_RANGE_MIN}
            value={choices.excludedAfterTakeoffMin}
            onChange={(excludedAfterTakeoffMin) => updateChoices({ excludedAfterTakeoffMin })}
          />
          <MinutesChip
            icon="airplane-landing"
            label={LABELS.excludedBeforeLanding}
            hint={LABELS.excludedHint}
            range={EXCLUDED_RANGE_MIN}
            value={choices.excludedBeforeLandingMin}
            onChange={(excludedBeforeLandingMin) => updateChoices({ excludedBeforeLandingMin })}
          />
        </ChipRow>
        <SegmentedChoice
          label={DUTY_FORM_STRINGS.crewType}
          values={['augmented', 'double']}
          valueLabels={DUTY_FORM_STRINGS.crewTypes}
          value={choices.crewType}
          onChange={form.setCrewType}
        />
        <Stepper
          label={LABELS.crewCount}
          range={CREW_COUNT_RANGE}
          value={choices.crewCount}
          onChange={form.setCrewCount}
        />
        <Stepper
          label={LABELS.restGroupSize}
          range={{ min: 1, max: choices.crewCount - 1 }}
          value={choices.restGroupSize}
          onChange={(restGroupSize) => updateChoices({ restGroupSize })}
        />
        <SwitchRow
          label={getRuleLabel('isDutyAbove16Hours')}
          hint={LABELS.isDutyAbove16HoursHint}
          value={form.isDutyAbove16Hours}
          disabled={form.isDutyLengthKnown}
          onChange={form.setIsDutyAbove16Hours}
        />
      </Section>
    </CalculatorScreen>
  );
}
