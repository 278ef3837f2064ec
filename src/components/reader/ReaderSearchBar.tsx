import type { ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { LIBRARY_STRINGS, READER_STRINGS } from '@/constants/strings/library';
import type { DocumentSearch } from '@/hooks/library/useDocumentSearch';

/** Below this width, the count and the arrows would leave no room for the query beside them. */
const MIN_SINGLE_ROW_WIDTH = 360;

function describeMatches({ status, matches, selectedIndex }: DocumentSearch): string {
  if (status === 'failed') return READER_STRINGS.searchFailed;
  if (matches.length === 0) return READER_STRINGS.noMatches;
  return selectedIndex === null
    ? LIBRARY_STRINGS.formatMatchCount(matches.length)
    : READER_STRINGS.formatMatchPosition(selectedIndex + 1, matches.length);
}

interface ReaderSearchBarProps {
  search: DocumentSearch;
  /** Names the pages that the search could not read. */
  skippedNote: string | undefined;
}

export function ReaderSearchBar({ search, skippedNote }: ReaderSearchBarProps): ReactElement {
  const { query, status, matches, selectedIndex } = search;
  const isRevoked = selectedIndex !== null && matches[selectedIndex]?.isRevoked;
  const note = isRevoked ? READER_STRINGS.revokedMatch : status === 'searched' && skippedNote;
  const hasMatches = matches.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  function goToAdjacentMatch(step: -1 | 1): void {
    // The keyboard would cover a match on the lower half of the page.
    Keyboard.dismiss();
    search.goToAdjacentMatch(step);
  }

  const matchCount = status !== 'idle' && (
    <AppText variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
      {describeMatches(search)}
    </AppText>
  );

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end">
        <View className={isSingleRow ? 'flex-1' : 'w-full'}>
          <SearchField
            label={READER_STRINGS.searchLabel}
            query={query}
            autoFocus={query === ''}
            onSubmitEditing={() => goToAdjacentMatch(1)}
            onQueryChange={search.setQuery}
            accessory={isSingleRow && matchCount}
          />
        </View>
        {!isSingleRow && <View className="flex-1 px-4">{matchCount}</View>}
        {hasMatches && (
          <>
            <IconAction
              isRepeatable
              icon="chevron-up"
              label={READER_STRINGS.previousMatch}
              color="onSurface"
              onPress={() => goToAdjacentMatch(-1)}
            />
            <IconAction
              isRepeatable
              icon="chevron-down"
              label={READER_STRINGS.nextMatch}
              color="onSurface"
              onPress={() => goToAdjacentMatch(1)}
            />
          </>
        )}
      </View>
      {note && (
        <AppText variant="bodySmall" color="onSurfaceVariant" className="px-2">
          {note}
        </AppText>
      )}
    </>
  );
}
