import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { guardPress } from '@/components/primitives/guardPress';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { TYPE_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface AccordionProps {
  title: string;
  icon: IconName;
  /** A summary of the content, shown under the title. */
  description?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** A card that keeps secondary figures or choices one tap away. */
export function Accordion(props: AccordionProps): ReactElement {
  const { title, icon, description, isInitiallyExpanded = false, children } = props;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const colors = useColors();
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <List.Accordion
        title={title}
        description={description}
        accessibilityLabel={title}
        expanded={isExpanded}
        onPress={guardPress(() => setIsExpanded(!isExpanded))}
        left={() => <Icon name={icon} size={22} color="primary" />}
        right={() => <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        titleNumberOfLines={3}
        descriptionNumberOfLines={0}
        titleStyle={[TYPE_SCALE.labelLarge, { color: colors.onSurface }]}
        descriptionStyle={TYPE_SCALE.bodySmall}
        style={[styles.header, { backgroundColor: colors.surface }]}
        containerStyle={styles.headerRow}
        contentStyle={styles.headerText}
      >
        <View style={styles.content}>{children}</View>
      </List.Accordion>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 4, paddingLeft: 16, paddingRight: 16 },
  headerRow: { alignItems: 'center' },
  headerText: { paddingLeft: 12 },
  // paddingLeft replaces the indent that List.Accordion gives its children.
  content: { gap: 12, paddingLeft: 16, paddingRight: 16, paddingBottom: 16 },
});
