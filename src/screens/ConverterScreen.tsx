import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function ConverterScreen(): ReactElement {
  return <Screen title="Conversor">{null}</Screen>;
}
