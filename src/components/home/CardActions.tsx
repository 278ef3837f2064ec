import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppDialog } from '@/components/layouts/AppDialog';
import { SnackbarAnchor } from '@/components/layouts/SnackbarAnchor';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TODAY_ACTION_STRINGS } from '@/constants/strings/today';
import type { DayAction } from '@/hooks/today/useDayActions';

/** Below this width, at the user's font scale, the buttons fit in a line only without icons. */
const MIN_WIDTH_WITH_ICONS = 385;

interface CardActionsProps {
  primary?: DayAction;
  secondary?: DayAction;
  /** Behind "Mais ações". A falsy item is left out. */
  menu?: readonly (DayAction | false | null | undefined)[];
}

/** The foot of Home's card. Where the buttons do not fit in a line, the primary one goes on top. */
export function CardActions({ primary, secondary, menu = [] }: CardActionsProps): ReactElement {
  const menuActions = menu.filter(
    (action) => action !== false && action !== null && action !== undefined,
  );
  return (
    <>
      <SnackbarAnchor isInScrollView />
      <View className="-mt-1 flex-row flex-wrap-reverse items-center gap-2">
        {menuActions.length > 0 && <ActionMenu actions={menuActions} />}
        {secondary && <CardButton {...secondary} isPrimary={false} />}
        {primary && <CardButton {...primary} isPrimary />}
      </View>
    </>
  );
}

function CardButton(props: DayAction & { isPrimary: boolean }): ReactElement {
  const { label, icon, onPress, isPrimary } = props;
  const { width, fontScale } = useWindowDimensions();
  const color = isPrimary ? 'onResultBadge' : 'onResultCard';
  return (
    <View
      className={`grow rounded-3xl border ${isPrimary ? 'border-resultBadge bg-resultBadge' : 'border-resultCardLine bg-transparent'}`}
    >
      <Touchable
        accessibilityLabel={label}
        onPress={onPress}
        borderRadius={TOUCH_TARGET_SIZE / 2}
        className="flex-row items-center justify-center gap-1.5 px-3"
      >
        {width / fontScale >= MIN_WIDTH_WITH_ICONS && <Icon name={icon} size={20} color={color} />}
        <AppText variant="labelLarge" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

function ActionMenu({ actions }: { actions: readonly DayAction[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="rounded-3xl border border-resultCardLine">
      <IconAction
        icon="dots-horizontal"
        color="onResultCard"
        label={TODAY_ACTION_STRINGS.more}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={TODAY_ACTION_STRINGS.more}
          dismissLabel={COMMON_STRINGS.close}
          onDismiss={() => setIsOpen(false)}
        >
          <View className="px-2">
            {actions.map(({ label, icon, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </View>
  );
}
