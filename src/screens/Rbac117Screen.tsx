import type { ReactElement } from 'react';
import { AppendixQuestion } from '@/components/duty/AppendixQuestion';
import { ReportField } from '@/components/duty/DutyFields';
import { DutyOptions } from '@/components/duty/DutyOptions';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { CrewFields, TripFields } from '@/components/duty/MainDutyFields';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Section } from '@/components/layouts/Section';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { getRuleSet } from '@/domain/rules/ruleSets';
import { useAppendix, useRbac117Form } from '@/hooks/duty/useRbac117Form';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { type Appendix, appendixSchema, type Rbac117Input } from '@/models/dutyInput';

export function Rbac117Screen({ route }: ScreenProps<'Rbac117'>): ReactElement {
  const [appendix, selectAppendix] = useAppendix(route.params?.draft);
  if (!appendix) return <AppendixQuestion onSelect={selectAppendix} />;
  return (
    <Rbac117Calculator {...route.params} appendix={appendix} onAppendixChange={selectAppendix} />
  );
}

interface Rbac117CalculatorProps {
  appendix: Appendix;
  onAppendixChange(appendix: Appendix): void;
  draft?: Rbac117Input;
  title?: string;
}

function Rbac117Calculator(props: Rbac117CalculatorProps): ReactElement {
  const { appendix, onAppendixChange, draft, title } = props;
  const form = useRbac117Form(appendix, draft);
  const appendixField = (
    <SegmentedChoice
      isLabelVisible
      label={LABELS.appendix}
      values={appendixSchema.options}
      valueLabels={LABELS.appendixLetters}
      value={appendix}
      hint={PROFILE_STRINGS.regulationHints[appendix]}
      onChange={onAppendixChange}
    />
  );
  return (
    <LimitScreen
      title={LABELS.formatAppendixTitle(appendix)}
      recordTitle={title}
      citationId={getRuleSet(appendix).scopeCitationId}
      form={form}
    >
      <Section>
        <ReportField form={form} autoFocus={!draft} />
        <CrewFields form={form} />
        <TripFields form={form} />
      </Section>
      <DutyOptions form={form}>{appendixField}</DutyOptions>
    </LimitScreen>
  );
}
