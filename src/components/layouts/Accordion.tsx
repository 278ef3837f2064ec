import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';

interface AccordionProps {
  title: string;
  icon: IconName;
  children: ReactNode;
}

/** A card that keeps secondary figures one tap away. */
export function Accordion({ title, icon, children }: AccordionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 p-4"
      >
        <Icon name={icon} size={22} color="primary" />
        <AppText variant="labelLarge" className="flex-1">
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}
