import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { PendingOutcome } from '@/hooks/calculatorOutcome';
import {
  CardContext,
  CardSlot,
  CardText,
  ResultCard,
  ResultHeadline,
  ResultStats,
} from './ResultCard';

export interface CardLabels {
  label: string;
  statLabels: readonly string[];
  /** Whether the result has a `CardContext` line. */
  hasContext?: boolean;
}

/** Stands in for a result at its height, so that the form does not move while typing. */
export function PendingCard(props: CardLabels & { outcome: PendingOutcome }): ReactElement {
  const { label, statLabels, outcome } = props;
  return (
    <ResultCard label={label}>
      <ResultHeadline value={TIME_STRINGS.emptyFigure} />
      {props.hasContext && <CardContext />}
      <CardSlot>
        {outcome.status === 'invalid' ? (
          <Banner isCompact tone="error" message={outcome.message} />
        ) : (
          <CardText variant="bodyLarge">{outcome.message}</CardText>
        )}
      </CardSlot>
      <ResultStats stats={statLabels.map((statLabel) => ({ label: statLabel, value: '–' }))} />
    </ResultCard>
  );
}
