import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function FlightTimeScreen(): ReactElement {
  return <Screen title="Tempo de voo">{null}</Screen>;
}
