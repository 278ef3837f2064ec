import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { READER_STRINGS } from '@/constants/strings/library';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Excerpt } from '@/domain/documents/search';
import { useColors } from '@/hooks/useColors';

export function ExcerptRow({
  excerpt,
  onPress,
}: {
  excerpt: Excerpt;
  onPress(): void;
}): ReactElement {
  const { page, provisionName, isRevoked, words, isCutAtStart, isCutAtEnd } = excerpt;
  const colors = useColors();
  const location = [
    provisionName,
    READER_STRINGS.formatPage(page),
    isRevoked && READER_STRINGS.revoked,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      accessibilityLabel={`${location}: ${words.map((word) => word.text).join(' ')}`}
      className="border-t border-outlineVariant px-4 py-2.5"
      onPress={onPress}
    >
      <AppText variant="titleSmall" color={isRevoked ? 'onSurfaceVariant' : 'primary'}>
        {location}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={3}>
        {isCutAtStart && '…'}
        {words.map((word, wordIndex) => (
          <Text
            key={wordIndex}
            style={[
              word.isMatch && { fontFamily: FONT_FAMILIES.bold, color: colors.onSurface },
              word.isRevoked && { textDecorationLine: 'line-through' },
            ]}
          >
            {wordIndex === 0 ? word.text : ` ${word.text}`}
          </Text>
        ))}
        {isCutAtEnd && '…'}
      </AppText>
    </Touchable>
  );
}
