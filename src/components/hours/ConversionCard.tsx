import type { ReactElement } from 'react';
import { CardText, ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { CONVERTER_STRINGS } from '@/constants/strings/hours';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { Converter } from '@/hooks/logbook/useConverter';

/** Headlines the unit that the user did not type. */
export function ConversionCard({ converter }: { converter: Converter }): ReactElement {
  const { minutes, sourceUnit } = converter;
  const targetUnit = sourceUnit === 'duration' ? 'decimal' : 'duration';
  const prompt = converter[sourceUnit].error
    ? CONVERTER_STRINGS.invalidPrompt
    : CONVERTER_STRINGS.prompt;
  return (
    <ResultCard label={CONVERTER_STRINGS[targetUnit]}>
      <ResultHeadline
        value={converter[targetUnit].value || CONVERTER_STRINGS.emptyFigures[targetUnit]}
      />
      <CardText variant="bodyLarge">
        {minutes === null
          ? prompt
          : CONVERTER_STRINGS.formatHoursAndMinutes(
              Math.floor(minutes / MINUTES_PER_HOUR),
              minutes % MINUTES_PER_HOUR,
            )}
      </CardText>
    </ResultCard>
  );
}
