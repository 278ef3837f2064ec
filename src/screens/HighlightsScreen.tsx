import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';

export function HighlightsScreen(): ReactElement {
  return <Screen title="Marcações">{null}</Screen>;
}
