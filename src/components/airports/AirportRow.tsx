import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, SectionTitle } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { describeOverride } from '@/hooks/logbook/useAirport';
import type { AirportListItem } from '@/hooks/logbook/useAirportList';
import type { Airport } from '@/models/airport';

interface AirportRowProps extends AirportListItem {
  onPress(airport: Airport): void;
}

export function AirportRow({ airport, sectionTitle, onPress }: AirportRowProps): ReactElement {
  const description = describeAirport(airport);
  return (
    <View>
      {sectionTitle && (
        <View className="py-2">
          <SectionTitle>{sectionTitle}</SectionTitle>
        </View>
      )}
      <View className="mb-2 overflow-hidden rounded-xl border border-outlineVariant bg-surface">
        <Touchable
          accessibilityLabel={`${airport.icao}, ${airport.name}`}
          accessibilityHint={description}
          onPress={() => onPress(airport)}
          className="flex-row items-center gap-3 p-3"
        >
          <View className="min-w-[68px] items-center rounded-lg bg-primaryContainer px-1.5 py-1.5">
            <AppText variant="titleMedium" color="onPrimaryContainer">
              {airport.icao}
            </AppText>
          </View>
          <View className="flex-1">
            <AppText variant="labelLarge" numberOfLines={2}>
              {airport.name}
            </AppText>
            <Footnote>{description}</Footnote>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

function describeAirport({ custom, icao, iata, formerIcao, city, country }: Airport): string {
  if (custom)
    return describeOverride(icao) ? AIRPORT_STRINGS.overrideTag : AIRPORT_STRINGS.customTag;
  const location = [city, country].filter(Boolean).join(', ');
  return [location, iata, formerIcao && AIRPORT_STRINGS.formatFormerCode(formerIcao)]
    .filter(Boolean)
    .join(' · ');
}
