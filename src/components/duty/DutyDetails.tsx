import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { CitationLinks } from '@/components/results/CitationLinks';
import { FigureRows } from '@/components/results/FigureRows';
import type { CitationId } from '@/constants/citations';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf, LimitedCalculation } from '@/models/calculationRecord';
import type { ConditionCode } from '@/models/dutyOutput';
import { createBreakdownRows } from './breakdownRows';
import { CARD_CONDITION_TONES } from './DutyAlerts';
import { ExtensionAccordion } from './ExtensionAccordion';
import { LatestDepartureAccordion } from './LatestDepartureAccordion';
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
  calculation: LimitedCalculation | CalculationOf<'duty'>;
  restFields?: ReactNode;
}

export function DutyDetails({ calculation, restFields }: DutyDetailsProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const { conditionCodes, citationIds } = calculation.outputs;
  const listedCodes = conditionCodes.filter(
    (code) => code !== 'strictNightReading' && !CARD_CONDITION_TONES[code],
  );
  const conditionCitationIds = conditionCodes.flatMap((code) => CONDITION_CITATION_IDS[code] ?? []);
  return (
    <>
      {listedCodes.length > 0 && <ConditionList conditionCodes={listedCodes} />}
      <Section title={RESULT_STRINGS.howCalculated}>
        <FigureRows rows={createBreakdownRows(calculation, clock)} />
        {conditionCodes.includes('strictNightReading') && (
          <Footnote>{DUTY_RESULT_STRINGS.conditions.strictNightReading}</Footnote>
        )}
        <CitationLinks citationIds={[...citationIds, ...conditionCitationIds]} />
      </Section>
      {calculation.kind !== 'duty' && (
        <>
          <LatestDepartureAccordion calculation={calculation} />
          <ExtensionAccordion calculation={calculation} />
        </>
      )}
      <MinimumRestAccordion calculation={calculation} restFields={restFields} />
      <View className="px-1">
        <Footnote>{DUTY_RESULT_STRINGS.notChecked}</Footnote>
      </View>
    </>
  );
}

function ConditionList({ conditionCodes }: { conditionCodes: ConditionCode[] }): ReactElement {
  return (
    <Section title={DUTY_RESULT_STRINGS.conditionsTitle}>
      {conditionCodes.map((code) => (
        <View key={code} className="flex-row gap-2">
          <Icon name="information-outline" size={20} color="primary" />
          <AppText variant="bodyMedium" className="flex-1">
            {DUTY_RESULT_STRINGS.conditions[code]}
          </AppText>
        </View>
      ))}
    </Section>
  );
}
