import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function TotalsScreen(): ReactElement {
  return <Screen title="Totais">{null}</Screen>;
}
