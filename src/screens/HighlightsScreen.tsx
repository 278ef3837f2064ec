import { type ReactElement, useMemo } from 'react';
import { FlatList } from 'react-native';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen, SCREEN_STYLES } from '@/components/layouts/Screen';
import { HighlightRow } from '@/components/reader/HighlightRow';
import { READER_STRINGS } from '@/constants/strings/library';
import { sortHighlights } from '@/domain/documents/highlights';
import { useStores } from '@/hooks/appContext';
import { useDocumentHighlights } from '@/hooks/library/useDocumentHighlights';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { Highlight } from '@/models/highlight';

export function HighlightsScreen({ navigation, route }: ScreenProps<'Highlights'>): ReactElement {
  const { documentId } = route.params;
  const { highlightActions } = useStores();
  const { highlights, status, load } = useDocumentHighlights(documentId);
  const sortedHighlights = useMemo(() => sortHighlights(highlights), [highlights]);
  const offerUndo = useOfferUndo();

  function openHighlight({ page, rects }: Highlight): void {
    navigation.popTo('Reader', { documentId, page, rects });
  }

  async function deleteHighlight(highlight: Highlight): Promise<void> {
    if (await highlightActions.removeHighlight(documentId, highlight.id)) {
      offerUndo(READER_STRINGS.highlightDeleted, () =>
        highlightActions.restoreHighlights(documentId, [highlight]),
      );
    }
  }

  const emptyStates = {
    loading: <LoadingState />,
    failed: <LoadFailedState onRetry={load} />,
    loaded: (
      <EmptyState
        icon="marker"
        title={READER_STRINGS.noHighlightsTitle}
        message={READER_STRINGS.noHighlightsMessage}
      />
    ),
  };
  return (
    <Screen title={READER_STRINGS.highlightsTitle} isScrollable={false}>
      <FlatList
        data={sortedHighlights}
        contentContainerStyle={SCREEN_STYLES.content}
        ListEmptyComponent={emptyStates[status]}
        renderItem={({ item }) => (
          <HighlightRow
            highlight={item}
            onPress={() => openHighlight(item)}
            onDelete={() => deleteHighlight(item)}
          />
        )}
      />
    </Screen>
  );
}
