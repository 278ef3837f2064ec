import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import type { ColorToken } from '@/constants/colors';
import { HOUR_CALCULATOR_STRINGS } from '@/constants/strings/hours';
import type { CalculatorKey } from '@/domain/hours/hourCalculator';
import { SIGN_SYMBOLS } from '@/domain/hours/hourExpression';

const KEY_ROWS: CalculatorKey[][] = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['clear', '0', '00', '='],
];

interface KeyStyle {
  className: string;
  color: ColorToken;
}

const DIGIT_STYLE: KeyStyle = { className: 'bg-background', color: 'onSurface' };
const OPERATOR_STYLE: KeyStyle = { className: 'bg-primaryContainer', color: 'onPrimaryContainer' };
const KEY_STYLES: Partial<Record<CalculatorKey, KeyStyle>> = {
  backspace: OPERATOR_STYLE,
  '-': OPERATOR_STYLE,
  '+': OPERATOR_STYLE,
  '=': { className: 'bg-primary', color: 'onPrimary' },
};
const KEY_SYMBOLS: Partial<Record<CalculatorKey, string>> = { ...SIGN_SYMBOLS, clear: 'C' };
const KEY_LABELS: Partial<Record<CalculatorKey, string>> = HOUR_CALCULATOR_STRINGS.keyLabels;

export function Keypad({ onPressKey }: { onPressKey(key: CalculatorKey): void }): ReactElement {
  return (
    <View className="gap-2 rounded-xl bg-surface p-2.5">
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {keys.map((key) => {
            const { className, color } = KEY_STYLES[key] ?? DIGIT_STYLE;
            return (
              <View key={key} className={`flex-1 overflow-hidden rounded-xl ${className}`}>
                <Touchable
                  isRepeatable
                  accessibilityLabel={KEY_LABELS[key] ?? key}
                  onPress={() => onPressKey(key)}
                  className="h-[54px] items-center justify-center"
                >
                  {key === 'backspace' ? (
                    <Icon name="backspace-outline" color={color} />
                  ) : (
                    <AppText variant="headlineMedium" color={color} maxFontSizeMultiplier={1.3}>
                      {KEY_SYMBOLS[key] ?? key}
                    </AppText>
                  )}
                </Touchable>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
