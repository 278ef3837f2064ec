import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { ChipRow } from '@/components/primitives/Chip';
import { type CitationId, CITATIONS, CITED_DOCUMENT_NAMES } from '@/constants/citations';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { CitationChip } from './CitationChip';

/** One line per cited document, with a chip that opens each section in the reader. */
export function CitationLinks({
  citationIds,
}: {
  citationIds: readonly CitationId[];
}): ReactElement {
  const documentIds = new Set(citationIds.map((citationId) => CITATIONS[citationId].documentId));
  return (
    <View className="-mb-2 mt-1">
      {[...documentIds].map((documentId) => (
        <View key={documentId}>
          <AppText variant="labelMedium" color="onSurfaceVariant">
            {RESULT_STRINGS.formatReadIn(CITED_DOCUMENT_NAMES[documentId])}
          </AppText>
          <ChipRow>
            {citationIds
              .filter((citationId) => CITATIONS[citationId].documentId === documentId)
              .map((citationId) => (
                <CitationChip key={citationId} citationId={citationId} />
              ))}
          </ChipRow>
        </View>
      ))}
    </View>
  );
}
