import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function ReaderScreen(): ReactElement {
  return <Screen title="Leitor">{null}</Screen>;
}
