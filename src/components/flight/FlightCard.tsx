import type { ReactElement } from 'react';
import type { CalculationOf } from '@/models/calculationRecord';

export function FlightCard(props: { calculation: CalculationOf<'flight'> }): ReactElement | null {
  void props;
  return null;
}
