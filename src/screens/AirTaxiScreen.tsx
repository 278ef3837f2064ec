import type { ReactElement } from 'react';
import { ReportField, RuleProfileField } from '@/components/duty/DutyFields';
import { DutyOptions } from '@/components/duty/DutyOptions';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { CrewFields, TripFields } from '@/components/duty/MainDutyFields';
import { Section } from '@/components/layouts/Section';
import { CALCULATOR_TITLES } from '@/constants/strings/duty';
import { useAirTaxiForm } from '@/hooks/duty/useAirTaxiForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AirTaxiScreen({ route }: ScreenProps<'AirTaxi'>): ReactElement {
  const { draft, title } = route.params ?? {};
  const form = useAirTaxiForm(draft);
  return (
    <LimitScreen title={CALCULATOR_TITLES.taxi} recordTitle={title} citationId="art37" form={form}>
      <Section>
        <ReportField form={form} autoFocus={!draft} />
        <CrewFields form={form} />
        <RuleProfileField />
        <TripFields form={form} />
      </Section>
      <DutyOptions form={form} />
    </LimitScreen>
  );
}
