import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function LibraryScreen(): ReactElement {
  return <Screen title="Biblioteca">{null}</Screen>;
}
