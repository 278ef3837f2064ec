import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function AirportsScreen(): ReactElement {
  return <Screen title="Aeródromos">{null}</Screen>;
}
