import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { AppText } from '@/components/primitives/AppText';
import { Icon, IconCircle, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  /** Shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Whether the row leads to another screen. */
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

/** A full-width row of a picker or a settings group. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, value, icon, hasChevron, isSelected, onPress } = props;
  return (
    <View className={isSelected ? 'bg-primaryContainer' : 'bg-transparent'}>
      <Touchable
        accessibilityLabel={value ? `${title}: ${value}` : title}
        accessibilityHint={description}
        onPress={onPress}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        {icon && <IconCircle name={icon} size={36} />}
        <FieldLabel label={title} hint={description} />
        {value && (
          <AppText
            variant="labelLarge"
            color={isSelected ? 'onPrimaryContainer' : 'primary'}
            className="max-w-[45%] text-right"
          >
            {value}
          </AppText>
        )}
        {hasChevron && <Icon name="chevron-right" />}
      </Touchable>
    </View>
  );
}
