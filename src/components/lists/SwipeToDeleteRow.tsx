import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { ROW_RADIUS } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';

const DELETE_ACTIONS = [{ name: 'delete', label: COMMON_STRINGS.delete }];
const CONTAINER_STYLE = { borderRadius: ROW_RADIUS };

interface SwipeToDeleteRowProps {
  /** Names the item in the delete button's label. */
  name: string;
  accessibilityLabel: string;
  onPress(): void;
  onDelete(): void;
  /** Lays out and paints the content. */
  className: string;
  children: ReactNode;
}

/** A flat row that swipes left to reveal "Excluir". Screen readers get it as an action. */
export function SwipeToDeleteRow(props: SwipeToDeleteRowProps): ReactElement {
  const { name, onPress, onDelete, ...rowProps } = props;
  // The end of a swipe, or the tap that closes the row, is not a press.
  const isSwipedRef = useRef(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      containerStyle={CONTAINER_STYLE}
      renderRightActions={() => (
        <View className="ml-2 overflow-hidden rounded-xl bg-error">
          <Touchable
            isFlexible
            accessibilityLabel={COMMON_STRINGS.formatDelete(name)}
            onPress={onDelete}
            className="w-20 items-center justify-center"
          >
            <Icon name="delete-outline" color="onError" />
            <AppText variant="titleSmall" color="onError">
              {COMMON_STRINGS.delete}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <View className="overflow-hidden rounded-xl bg-surface">
        <Touchable
          {...rowProps}
          onPress={() => isSwipedRef.current || onPress()}
          accessibilityActions={DELETE_ACTIONS}
          onAccessibilityAction={onDelete}
        />
      </View>
    </ReanimatedSwipeable>
  );
}
