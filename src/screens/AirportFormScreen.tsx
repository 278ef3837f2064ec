import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function AirportFormScreen(): ReactElement {
  return <Screen title="Aeródromo">{null}</Screen>;
}
