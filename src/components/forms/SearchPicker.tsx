import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, type FlatListProps, Modal, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '@/components/navigation/AppBar';
import { ThemedRoot } from '@/components/theme/ThemedRoot';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { SearchField } from './SearchField';

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
>;

interface SearchPickerProps<Item> extends ListProps<Item> {
  title: string;
  searchLabel: string;
  query: string;
  autoFocus?: boolean;
  /** Shown under the search field, wherever the list is scrolled to. */
  banner?: ReactNode;
  onQueryChange(query: string): void;
  /** The keyboard's search key was pressed. */
  onSubmit?(): void;
  onDismiss(): void;
}

/** A full-screen searchable list that is open while mounted. */
export function SearchPicker<Item>(props: SearchPickerProps<Item>): ReactElement {
  const {
    title,
    searchLabel,
    query,
    autoFocus,
    banner,
    onQueryChange,
    onSubmit,
    onDismiss,
    ...listProps
  } = props;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const inputRef = useRef<TextInput>(null);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // On Android, a focus requested before the Modal's window is shown opens no keyboard.
      onShow={autoFocus ? () => inputRef.current?.focus() : undefined}
      onRequestClose={onDismiss}
    >
      <ThemedRoot>
        <AppBar title={title} onBack={onDismiss} />
        <View className="w-full max-w-content flex-1 self-center bg-surface">
          <View className="gap-3 px-4 py-3">
            <SearchField
              label={searchLabel}
              query={query}
              ref={inputRef}
              onQueryChange={onQueryChange}
              onSubmitEditing={onSubmit}
            />
            {banner}
          </View>
          <FlatList
            {...listProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
          />
        </View>
      </ThemedRoot>
    </Modal>
  );
}
