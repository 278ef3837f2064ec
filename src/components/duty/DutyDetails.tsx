import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { CitationLinks } from '@/components/results/CitationLinks';
import { FigureRows } from '@/components/results/FigureRows';
import type { CitationId } from '@/constants/citations';
import { DUTY_RESULT_STRINGS as STRINGS } from '@/constants/strings/dutyResults';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { describeCondition } from '@/domain/rules/ruleTexts';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { DutyCalculation } from '@/models/calculationRecord';
import type { ConditionCode } from '@/models/dutyOutput';
import { createBreakdownRows } from './breakdownRows';
import { ExtensionAccordion } from './ExtensionAccordion';
import { MinimumRestAccordion } from './MinimumRestAccordion';

/** The sections behind conditions, where the result does not cite them already. */
const CONDITION_CITATION_IDS: Partial<Record<ConditionCode, CitationId>> = {
  domesticAugmentedCrew: 'art16',
  domesticDoubleCrew: 'art17',
  collectiveAgreement: 'art19',
  aeromedicalLongDuty: 'D117.7',
  longDuty: 'E117.7',
};

interface DutyDetailsProps {
  calculation: DutyCalculation;
  restFields?: ReactNode;
}

export function DutyDetails({ calculation, restFields }: DutyDetailsProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const { conditionCodes, citationIds } = calculation.outputs;
  const listedCodes = conditionCodes.filter((code) => code !== 'strictNightReading');
  const hasStrictNightReading = conditionCodes.includes('strictNightReading');
  const conditionCitationIds = conditionCodes.flatMap((code) => CONDITION_CITATION_IDS[code] ?? []);
  return (
    <>
      {listedCodes.length > 0 && <ConditionList conditionCodes={listedCodes} />}
      <Section title={RESULT_STRINGS.howCalculated}>
        <FigureRows rows={createBreakdownRows(calculation, clock)} />
        {hasStrictNightReading && <Footnote>{STRINGS.strictNightReading}</Footnote>}
      </Section>
      {calculation.kind !== 'duty' && <ExtensionAccordion calculation={calculation} />}
      <MinimumRestAccordion calculation={calculation} restFields={restFields} />
      <Accordion icon="book-open-page-variant-outline" title={STRINGS.rulesTitle}>
        {hasStrictNightReading && <Footnote>{describeCondition('strictNightReading')}</Footnote>}
        <Footnote>{STRINGS.notChecked}</Footnote>
        <CitationLinks citationIds={[...new Set([...citationIds, ...conditionCitationIds])]} />
      </Accordion>
      <View className="px-1">
        <Footnote>{STRINGS.manualNotice}</Footnote>
      </View>
    </>
  );
}

function ConditionList({ conditionCodes }: { conditionCodes: ConditionCode[] }): ReactElement {
  return (
    <Section title={STRINGS.conditionsTitle}>
      {conditionCodes.map((code) => (
        <View key={code} className="flex-row gap-2">
          <Icon name="information-outline" size={20} color="primary" />
          <AppText variant="bodyMedium" className="flex-1">
            {describeCondition(code)}
          </AppText>
        </View>
      ))}
    </Section>
  );
}
