import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Footnote } from '@/components/layouts/Section';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { MAX_RESULT_COUNT } from '@/domain/airports/searchAirports';

interface AirportListEmptyProps {
  query: string;
  /** Offered when `query` matches nothing. */
  onAdd?(): void;
}

export function AirportListEmpty({ query, onAdd }: AirportListEmptyProps): ReactElement {
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="airport"
        title={AIRPORT_STRINGS.emptyTitle}
        message={AIRPORT_STRINGS.emptyMessage}
      />
    );
  }
  return (
    <EmptyState
      icon="map-search-outline"
      title={AIRPORT_STRINGS.noMatchTitle}
      message={AIRPORT_STRINGS.noMatchMessage}
      action={onAdd && { label: AIRPORT_STRINGS.addAirport, onPress: onAdd }}
    />
  );
}

/** Says so when a search stopped at MAX_RESULT_COUNT. */
export function TruncationNote({
  query,
  itemCount,
}: {
  query: string;
  itemCount: number;
}): ReactElement | null {
  if (query.trim() === '' || itemCount < MAX_RESULT_COUNT) return null;
  return (
    <View className="items-center px-4 py-2">
      <Footnote>{AIRPORT_STRINGS.truncated}</Footnote>
    </View>
  );
}
