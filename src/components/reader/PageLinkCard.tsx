import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/lists/ListRow';
import type { IconName } from '@/components/primitives/Icon';
import { READER_STRINGS } from '@/constants/strings/library';

interface PageLinkCardProps {
  icon: IconName;
  page: number;
  message: string;
  onPress(): void;
}

/** Stands in the text for what only the page can show. */
export function PageLinkCard({ icon, page, message, onPress }: PageLinkCardProps): ReactElement {
  return (
    <View className="mx-4 my-2 overflow-hidden rounded-xl bg-background">
      <ListRow
        hasChevron
        icon={icon}
        title={READER_STRINGS.formatSeeOnPage(page)}
        description={message}
        onPress={onPress}
      />
    </View>
  );
}
