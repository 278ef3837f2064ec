import type { ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { READER_STRINGS } from '@/constants/strings/library';
import { isSearchableQuery } from '@/domain/documents/search';
import type { Reader } from '@/hooks/library/useReader';

/** Below this width, the count and the arrows would leave no room for the query beside them. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ReaderSearchBar({ reader }: { reader: Reader }): ReactElement {
  const { query, matches, matchIndex } = reader;
  const hasMatches = matches.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  function goToAdjacentMatch(step: -1 | 1): void {
    // The keyboard would cover a match on the lower half of the page.
    Keyboard.dismiss();
    reader.goToAdjacentMatch(step);
  }

  const matchCount = isSearchableQuery(query) && (
    <AppText variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
      {hasMatches
        ? READER_STRINGS.formatMatchPosition(matchIndex + 1, matches.length)
        : READER_STRINGS.noMatches}
    </AppText>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end px-2">
      <View className={isSingleRow ? 'flex-1' : 'w-full'}>
        <SearchField
          label={READER_STRINGS.searchLabel}
          query={query}
          onQueryChange={reader.setQuery}
          accessory={isSingleRow && matchCount}
        />
      </View>
      {!isSingleRow && <View className="flex-1 px-4">{matchCount}</View>}
      {hasMatches && (
        <>
          <IconAction
            icon="chevron-up"
            label={READER_STRINGS.previousMatch}
            color="onSurface"
            onPress={() => goToAdjacentMatch(-1)}
          />
          <IconAction
            icon="chevron-down"
            label={READER_STRINGS.nextMatch}
            color="onSurface"
            onPress={() => goToAdjacentMatch(1)}
          />
        </>
      )}
    </View>
  );
}
