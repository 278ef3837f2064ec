import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppDialog } from '@/components/layouts/AppDialog';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { createZoneClock } from '@/domain/time/clockDisplay';
import type { ReplacementOffer } from '@/hooks/logbook/useFlightSaving';

export function ReplacementDialog({ offer }: { offer: ReplacementOffer }): ReactElement {
  const { timeZone, startUtc, endUtc } = offer.savedInputs;
  const clock = createZoneClock(timeZone, startUtc);
  const period = clock.formatPeriod({ fromUtc: startUtc, toUtc: endUtc });
  return (
    <AppDialog title={FLIGHT_STRINGS.replaceTitle} onDismiss={() => offer.answer(null)}>
      <View className="gap-3 px-6">
        <AppText>{FLIGHT_STRINGS.formatSavedLeg(clock.formatDate(startUtc), period)}</AppText>
        <AppButton label={FLIGHT_STRINGS.replace} onPress={() => offer.answer('replace')} />
        <AppButton
          mode="outlined"
          label={FLIGHT_STRINGS.keepBoth}
          onPress={() => offer.answer('keepBoth')}
        />
      </View>
    </AppDialog>
  );
}
