import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { CalculatorOutcome } from '@/hooks/calculatorOutcome';
import { summarizeCalculation } from '@/hooks/history/summarizeCalculation';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Calculation } from '@/models/calculationRecord';
import { CardText, ResultBadge } from './ResultCard';

/** The result in one line, under the app bar while the keyboard may have pushed the card away. */
export function PinnedResult({ outcome }: { outcome: CalculatorOutcome }): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <View
      testID="pinned-result"
      className="absolute inset-x-0 top-0 min-h-11 flex-row items-center gap-2 border-t border-resultCardLine bg-resultCard px-4 py-1"
    >
      {outcome.status === 'ready' ? (
        <SummaryLine calculation={outcome.calculation} />
      ) : (
        <CardText numberOfLines={2} className="shrink">
          {outcome.message}
        </CardText>
      )}
    </View>
  );
}

function SummaryLine({ calculation }: { calculation: Calculation }): ReactElement {
  const { timeDisplay } = useSettings();
  const { value, valueLabel, description, alert } = summarizeCalculation(calculation, timeDisplay);
  return (
    <>
      <CardText variant="titleLarge">{value}</CardText>
      <CardText numberOfLines={1} className="flex-1">
        {alert ? valueLabel : `${valueLabel} · ${description}`}
      </CardText>
      {alert && <ResultBadge {...alert} />}
    </>
  );
}
