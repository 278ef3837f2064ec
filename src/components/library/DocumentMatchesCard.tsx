import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { LIBRARY_STRINGS, READER_STRINGS } from '@/constants/strings/library';
import type { DocumentMatches } from '@/services/documents/searchLibrary';

interface DocumentMatchesCardProps extends DocumentMatches {
  onOpenMatch(matchIndex: number): void;
}

export function DocumentMatchesCard(props: DocumentMatchesCardProps): ReactElement {
  const { document, matchCount, excerpts, onOpenMatch } = props;
  return (
    <View className="mb-3 overflow-hidden rounded-xl bg-surface">
      <View className="flex-row items-baseline justify-between gap-3 px-4 py-3">
        <AppText role="heading" variant="titleMedium" numberOfLines={2} className="flex-1">
          {document.title}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {LIBRARY_STRINGS.formatMatchCount(matchCount)}
        </AppText>
      </View>
      {excerpts.map(({ page, before, match, after }, matchIndex) => (
        <Touchable
          key={matchIndex}
          accessibilityLabel={`${READER_STRINGS.formatPage(page)}: ${before} ${match} ${after}`}
          className="border-t border-outlineVariant px-4 py-2.5"
          onPress={() => onOpenMatch(matchIndex)}
        >
          <AppText variant="titleSmall" color="primary">
            {READER_STRINGS.formatPage(page)}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={3}>
            {before && `…${before} `}
            <AppText variant="titleSmall">{match}</AppText>
            {after && ` ${after}…`}
          </AppText>
        </Touchable>
      ))}
      {matchCount > excerpts.length && (
        <View className="border-t border-outlineVariant">
          <AppButton
            mode="text"
            label={LIBRARY_STRINGS.formatShowAll(matchCount)}
            onPress={() => onOpenMatch(0)}
          />
        </View>
      )}
    </View>
  );
}
