import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/primitives/Banner';
import { CardText } from '@/components/results/ResultCard';
import { HOUR_CALCULATOR_STRINGS } from '@/constants/strings/hours';
import { TIME_STRINGS } from '@/constants/strings/time';
import {
  type CalculatorState,
  formatExpression,
  getRunningTotalMin,
} from '@/domain/hours/hourCalculator';
import { formatHours } from '@/domain/hours/hourExpression';
import { formatDecimalLabel } from '@/domain/time/decimalHours';
import { useSettings } from '@/hooks/settings/useSettings';

/** The characters of the expression that fit on one line of the narrowest screen. */
const VISIBLE_EXPRESSION_LENGTH = 23;
/** A longer total needs smaller digits on the narrowest screen. */
const MAX_LARGE_TOTAL_LENGTH = 7;

/** The expression and running total. Its height is constant, so the keys below never move. */
export function CalculatorDisplay({ state }: { state: CalculatorState }): ReactElement {
  const { decimalPlaces } = useSettings();
  const totalMin = getRunningTotalMin(state);
  const totalText = totalMin === null ? TIME_STRINGS.emptyFigure : formatHours(totalMin);
  return (
    <View testID="result-card" className="rounded-2xl bg-resultCard px-5 py-3.5">
      <CardText
        testID="hour-expression"
        variant="bodyLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="text-right"
      >
        {truncateStart(formatExpression(state)) || HOUR_CALCULATOR_STRINGS.prompt}
      </CardText>
      <View className="h-[92px] justify-center">
        {state.errorCode ? (
          <Banner tone="error" message={HOUR_CALCULATOR_STRINGS.errors[state.errorCode]} />
        ) : (
          <View aria-live="polite" className="items-end">
            <CardText
              testID="result-headline"
              variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'displayMedium' : 'displayLarge'}
              maxFontSizeMultiplier={1}
            >
              {totalText}
            </CardText>
            <CardText maxFontSizeMultiplier={1.3}>
              {totalMin === null
                ? HOUR_CALCULATOR_STRINGS.minutesHint
                : formatDecimalLabel(totalMin, decimalPlaces)}
            </CardText>
          </View>
        )}
      </View>
    </View>
  );
}

/** Keeps the end of `expression`, where the user is typing, cut at a space. */
function truncateStart(expression: string): string {
  if (expression.length <= VISIBLE_EXPRESSION_LENGTH) return expression;
  return expression.slice(-VISIBLE_EXPRESSION_LENGTH).replace(/^\S*/, '…');
}
