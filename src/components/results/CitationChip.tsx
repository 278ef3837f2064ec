import type { ReactElement } from 'react';
import { Chip } from '@/components/primitives/Chip';
import { type CitationId, CITATIONS, formatCitation } from '@/constants/citations';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Opens the cited section in the reader. */
export function CitationChip({ citationId }: { citationId: CitationId }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Chip
      isLink
      label={CITATIONS[citationId].section}
      accessibilityLabel={RESULT_STRINGS.formatReadCitation(formatCitation(citationId))}
      onPress={() => navigation.navigate('Reader', { citationId })}
    />
  );
}
