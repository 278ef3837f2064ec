import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function HourCalculatorScreen(): ReactElement {
  return <Screen title="Calculadora de horas">{null}</Screen>;
}
