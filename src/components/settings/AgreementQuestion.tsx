import type { ReactElement } from 'react';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { getRuleLabel } from '@/domain/rules/ruleTexts';

interface AgreementQuestionProps {
  /** Null while unanswered. */
  value: boolean | null;
  onChange(hasAgreement: boolean): void;
}

/** Asks for the collective agreement of Lei 13.475, art. 19 §4. */
export function AgreementQuestion({ value, onChange }: AgreementQuestionProps): ReactElement {
  const answer = value ? 'yes' : 'no';
  return (
    <SegmentedChoice
      isLabelVisible
      label={getRuleLabel('agreementQuestion')}
      hint={getRuleLabel('agreementHint')}
      values={['yes', 'no']}
      valueLabels={PROFILE_STRINGS.agreementAnswers}
      value={value === null ? null : answer}
      onChange={(nextAnswer) => onChange(nextAnswer === 'yes')}
    />
  );
}
