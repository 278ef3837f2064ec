import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { READER_STRINGS } from '@/constants/strings/library';
import { PROVISION_LEVEL } from '@/domain/documents/layout/markers';
import { formatHeading } from '@/domain/documents/outline';
import type { OutlineEntry } from '@/models/documentText';

export function OutlineRow({
  entry,
  onPress,
}: {
  entry: OutlineEntry;
  onPress(): void;
}): ReactElement {
  const { level, label, title, page, isRevoked } = entry;
  const isDivision = level < PROVISION_LEVEL;
  const name = isRevoked ? `${label || title} · ${READER_STRINGS.revoked}` : label || title;
  const pageLabel = READER_STRINGS.formatPage(page);
  return (
    <Touchable
      accessibilityLabel={`${formatHeading({ ...entry, label: name, title: label && title })}. ${pageLabel}`}
      className={`flex-row items-center gap-3 py-2 pr-4 ${isDivision ? 'bg-background pl-4' : 'bg-transparent pl-7'}`}
      onPress={onPress}
    >
      <View className="flex-1">
        <AppText variant="titleSmall" color={isDivision ? 'primary' : 'onSurface'}>
          {name}
        </AppText>
        {label !== '' && title !== '' && (
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            numberOfLines={2}
            style={isRevoked && { textDecorationLine: 'line-through' }}
          >
            {title}
          </AppText>
        )}
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {READER_STRINGS.formatShortPage(page)}
      </AppText>
    </Touchable>
  );
}
