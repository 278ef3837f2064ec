import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';
import { IconAction } from '@/components/primitives/IconAction';
import { MAX_QUERY_LENGTH } from '@/constants/documents';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onSubmitEditing'
> {
  label: string;
  query: string;
  onQueryChange(query: string): void;
  /** Shown before the clear button, such as a match count. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A search pill, for use on a surface. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, query, onQueryChange, accessory, ...inputProps } = props;
  const colors = useColors();
  return (
    <View className="min-h-12 flex-row items-center rounded-3xl bg-background pl-4">
      <Icon name="magnify" />
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        placeholder={label}
        value={query}
        onChangeText={onQueryChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 px-3 outline-none placeholder:text-onSurfaceVariant"
        style={{ fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.onSurface }}
      />
      {accessory}
      {query !== '' && (
        <IconAction
          icon="close"
          label={COMMON_STRINGS.clearSearch}
          color="onSurfaceVariant"
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}
