import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { type CitationId, formatCitation } from '@/constants/citations';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Opens each cited section in the reader. */
export function CitationLinks({
  citationIds,
}: {
  citationIds: readonly CitationId[];
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ChipRow>
      {citationIds.map((citationId) => (
        <Chip
          key={citationId}
          icon="book-open-variant"
          label={formatCitation(citationId)}
          accessibilityLabel={RESULT_STRINGS.formatReadCitation(formatCitation(citationId))}
          onPress={() => navigation.navigate('Reader', { citationId })}
        />
      ))}
    </ChipRow>
  );
}
