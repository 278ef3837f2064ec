import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { READER_STRINGS } from '@/constants/strings/library';
import { isSearchableQuery } from '@/domain/documents/search';
import type { Reader } from '@/hooks/library/useReader';

export function ReaderSearchBar({ reader }: { reader: Reader }): ReactElement {
  const { query, matches, matchIndex } = reader;
  const hasMatches = matches.length > 0;

  function goToAdjacentMatch(step: -1 | 1): void {
    // The keyboard would cover a match on the lower half of the page.
    Keyboard.dismiss();
    reader.goToAdjacentMatch(step);
  }

  const matchCount = isSearchableQuery(query) && (
    <AppText
      variant="bodySmall"
      color="onSurfaceVariant"
      aria-live="polite"
      maxFontSizeMultiplier={1.2}
    >
      {hasMatches
        ? READER_STRINGS.formatMatchPosition(matchIndex + 1, matches.length)
        : READER_STRINGS.noMatches}
    </AppText>
  );

  return (
    <View className="flex-row items-center px-2">
      <View className="flex-1">
        <SearchField
          label={READER_STRINGS.searchLabel}
          query={query}
          onQueryChange={reader.setQuery}
          accessory={matchCount}
        />
      </View>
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
