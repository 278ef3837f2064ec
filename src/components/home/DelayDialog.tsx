import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { InputDialog } from '@/components/forms/InputDialog';
import { AppDialog } from '@/components/layouts/AppDialog';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { TODAY_ACTION_STRINGS as STRINGS } from '@/constants/strings/today';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import { shiftUtc } from '@/domain/time/instant';
import { formatDuration, isAmbiguousTime, parseDuration } from '@/domain/time/typedTime';

const DELAY_OPTIONS_MIN = [15, 30, 45, 60, 90, 120];
const MAX_DELAY_MIN = 12 * MINUTES_PER_HOUR;

interface DelayDialogProps {
  route: string;
  /** The time that the delay moves. */
  expectedUtc: string;
  clock: ZoneClock;
  /** Resolves to whether the delay was stored. */
  onSubmit(delayMin: number): Promise<boolean>;
  onDismiss(): void;
}

/** Offers the usual delays in one tap, each with the time that it leads to, or a typed one. */
export function DelayDialog(props: DelayDialogProps): ReactElement {
  const { route, expectedUtc, clock, onSubmit, onDismiss } = props;
  const [isTyping, setIsTyping] = useState(false);
  const title = STRINGS.formatDelayTitle(route);

  async function submitOption(delayMin: number): Promise<void> {
    if (await onSubmit(delayMin)) onDismiss();
  }

  if (isTyping) {
    return (
      <InputDialog
        title={title}
        label={STRINGS.delayLabel}
        format="time"
        initialText=""
        parse={parseDelay}
        hint={STRINGS.delayHint}
        errorMessage={STRINGS.formatDelayError(formatDuration(MAX_DELAY_MIN))}
        submitLabel={STRINGS.applyDelay}
        onSubmit={onSubmit}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      action={{ label: STRINGS.otherDelay, onPress: () => setIsTyping(true) }}
    >
      <View className="gap-3 px-6">
        <View className="flex-row flex-wrap gap-2">
          {DELAY_OPTIONS_MIN.map((delayMin) => (
            <DelayOption
              key={delayMin}
              duration={formatDuration(delayMin)}
              time={clock.formatTime(shiftUtc(expectedUtc, delayMin))}
              onPress={() => submitOption(delayMin)}
            />
          ))}
        </View>
        <Footnote>{STRINGS.delayHint}</Footnote>
      </View>
    </AppDialog>
  );
}

function DelayOption(props: { duration: string; time: string; onPress(): void }): ReactElement {
  const { duration, time, onPress } = props;
  return (
    <View className="grow basis-[28%] rounded-xl bg-primaryContainer">
      <Touchable
        accessibilityLabel={STRINGS.formatDelayOptionLabel(duration, time)}
        onPress={onPress}
        borderRadius={12}
        className="items-center py-2.5"
      >
        <AppText variant="titleLarge" color="onPrimaryContainer" maxFontSizeMultiplier={1.2}>
          {STRINGS.formatDelayOption(duration)}
        </AppText>
        <AppText variant="bodySmall" color="onPrimaryContainer">
          {time}
        </AppText>
      </Touchable>
    </View>
  );
}

function parseDelay(text: string): number | null {
  const delayMin = isAmbiguousTime(text) ? null : parseDuration(text);
  return delayMin !== null && delayMin > 0 && delayMin <= MAX_DELAY_MIN ? delayMin : null;
}
