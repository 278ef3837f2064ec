import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function AirportScreen(): ReactElement {
  return <Screen title="Aeródromo">{null}</Screen>;
}
