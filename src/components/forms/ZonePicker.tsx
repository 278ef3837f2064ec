import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/layouts/EmptyState';
import { ListRow } from '@/components/lists/ListRow';
import { Banner } from '@/components/primitives/Banner';
import { TIME_STRINGS } from '@/constants/strings/time';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useZoneOptions } from '@/hooks/time/useZoneOptions';
import { SearchPicker } from './SearchPicker';

export interface ZonePickerProps {
  title?: string;
  timeZone: string | null;
  /** False where the zone stands for a place, which UTC is not. */
  includesUtc?: boolean;
  onChange(timeZone: string): void;
  /** Also called after a choice. */
  onDismiss(): void;
}

export function ZonePicker(props: ZonePickerProps): ReactElement {
  const { title = TIME_STRINGS.zonePickerTitle, includesUtc = false, onChange, onDismiss } = props;
  const [query, setQuery] = useState('');
  const options = useZoneOptions(query, includesUtc);
  const [isZoneUnknown, setIsZoneUnknown] = useState(false);

  function selectZone(timeZone: string): void {
    if (!isKnownTimeZone(timeZone)) return setIsZoneUnknown(true);
    onChange(timeZone);
    onDismiss();
  }

  return (
    <SearchPicker
      title={title}
      searchLabel={TIME_STRINGS.zoneSearchLabel}
      query={query}
      onQueryChange={setQuery}
      onDismiss={onDismiss}
      data={options}
      keyExtractor={(option) => option.key}
      renderItem={({ item: option }) => (
        <ListRow
          title={option.title}
          description={option.description}
          value={option.offsetText}
          isSelected={option.key === props.timeZone}
          onPress={() => selectZone(option.timeZone)}
        />
      )}
      banner={
        isZoneUnknown && <Banner tone="error" message={TIME_STRINGS.errors.unknownTimeZone} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="earth"
          title={TIME_STRINGS.noZoneFound}
          message={TIME_STRINGS.noZoneFoundHint}
        />
      }
    />
  );
}
