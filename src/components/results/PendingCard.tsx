import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/primitives/Banner';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { PendingOutcome } from '@/hooks/calculatorOutcome';
import { CardText, ResultCard, ResultHeadline, ResultStats } from './ResultCard';

export interface CardLabels {
  label: string;
  statLabels: readonly string[];
}

/** Stands in for a result at about its height, so that the form does not move while typing. */
export function PendingCard(props: CardLabels & { outcome: PendingOutcome }): ReactElement {
  const { label, statLabels, outcome } = props;
  return (
    <ResultCard label={label}>
      <ResultHeadline value={TIME_STRINGS.emptyFigure} />
      <View className="min-h-10 justify-center">
        {outcome.status === 'invalid' ? (
          <Banner tone="error" message={outcome.message} />
        ) : (
          <CardText variant="bodyLarge">{outcome.message}</CardText>
        )}
      </View>
      <ResultStats stats={statLabels.map((statLabel) => ({ label: statLabel, value: '–' }))} />
    </ResultCard>
  );
}
