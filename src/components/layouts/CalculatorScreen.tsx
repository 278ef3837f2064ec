import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppButton, type AppButtonProps } from '@/components/primitives/AppButton';
import { CalculationCard } from '@/components/results/CalculationCard';
import { CalculationDetails } from '@/components/results/CalculationDetails';
import { type CardLabels, PendingCard } from '@/components/results/PendingCard';
import { PinnedResult } from '@/components/results/PinnedResult';
import type { CitationId } from '@/constants/citations';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RESULT_STRINGS } from '@/constants/strings/results';
import type { Finding } from '@/domain/roster/results';
import type { CalculatorOutcome } from '@/hooks/calculatorOutcome';
import { type SavePlan, useSaveCalculation } from '@/hooks/history/useSaveCalculation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CalculationRecord } from '@/models/calculationRecord';
import { Screen } from './Screen';

export interface CalculatorScreenProps {
  title: string;
  /** Names a saved record, in place of the default title. */
  recordTitle?: string;
  outcome: CalculatorOutcome;
  /** The card's labels while there is no result. */
  cardLabels: CardLabels;
  /** The section that the app bar's book icon opens. */
  citationId?: CitationId;
  /** The outlined button beside "Salvar". */
  secondaryAction?: AppButtonProps;
  /** Replaces both buttons. */
  footer?: ReactNode;
  restFields?: ReactNode;
  /** What the roster says of a duty, for the card. */
  findings?: readonly Finding[];
  /** Runs before a save. Resolving to null cancels it. */
  planSave?(): Promise<SavePlan | null>;
  onSaved?(record: CalculationRecord): void;
  /** The form. */
  children: ReactNode;
}

/** A calculator: the result card, the form, how it was calculated, and the action bar. */
export function CalculatorScreen(props: CalculatorScreenProps): ReactElement {
  const { title, outcome, cardLabels, citationId, secondaryAction, restFields, children } = props;
  const navigation = useAppNavigation();
  const calculation = outcome.status === 'ready' ? outcome.calculation : null;
  const { isSaved, saveCalculation } = useSaveCalculation(calculation, props.recordTitle);
  // While a time is retyped the details are hidden, not unmounted, so that open sections stay.
  const [lastCalculation, setLastCalculation] = useState(calculation);
  if (calculation && calculation !== lastCalculation) setLastCalculation(calculation);

  async function saveResult(): Promise<void> {
    Keyboard.dismiss();
    const plan = props.planSave ? await props.planSave() : {};
    const saved = plan && (await saveCalculation(plan.replacedRecord));
    if (saved) props.onSaved?.(saved.record);
  }

  const buttons = (
    <>
      {secondaryAction && <AppButton isFlexible mode="outlined" {...secondaryAction} />}
      <AppButton
        isFlexible
        icon={isSaved ? 'check' : 'content-save-outline'}
        label={isSaved ? RESULT_STRINGS.saved : COMMON_STRINGS.save}
        disabled={!calculation || isSaved}
        onPress={saveResult}
      />
    </>
  );
  return (
    <Screen
      title={title}
      actions={
        citationId && [
          {
            icon: 'book-open-page-variant',
            label: RESULT_STRINGS.readRule,
            onPress: () => navigation.navigate('Reader', { citationId }),
          },
        ]
      }
      overlay={<PinnedResult outcome={outcome} />}
      footer={props.footer ?? buttons}
    >
      {outcome.status === 'ready' ? (
        <CalculationCard isLive calculation={outcome.calculation} findings={props.findings} />
      ) : (
        <PendingCard {...cardLabels} outcome={outcome} />
      )}
      {children}
      {lastCalculation && (
        <View className="gap-3" style={{ display: calculation ? 'flex' : 'none' }}>
          <CalculationDetails calculation={lastCalculation} restFields={restFields} />
        </View>
      )}
    </Screen>
  );
}
