import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import type { DocumentMatches } from '@/services/documents/searchLibrary';
import { ExcerptRow } from './ExcerptRow';

interface DocumentMatchesCardProps extends DocumentMatches {
  onOpenDocument(): void;
  onOpenMatch(matchIndex: number): void;
}

export function DocumentMatchesCard(props: DocumentMatchesCardProps): ReactElement {
  const { document, matchCount, excerpts, onOpenDocument, onOpenMatch } = props;
  const summary =
    matchCount > 0 ? LIBRARY_STRINGS.formatMatchCount(matchCount) : LIBRARY_STRINGS.titleMatch;
  return (
    <View className="mb-3 overflow-hidden rounded-xl bg-surface">
      <Touchable
        accessibilityLabel={`${document.title}. ${summary}`}
        className="flex-row items-center gap-3 py-2.5 pl-4 pr-3"
        onPress={onOpenDocument}
      >
        <View className="flex-1">
          <AppText variant="titleMedium" numberOfLines={2}>
            {document.title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {excerpts.map((excerpt, matchIndex) => (
        <ExcerptRow key={matchIndex} excerpt={excerpt} onPress={() => onOpenMatch(matchIndex)} />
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
