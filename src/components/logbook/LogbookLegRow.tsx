import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import type { FlownLeg } from '@/domain/logbook/flownLegs';
import { LEG_TIME_FIELDS, type LegTimeField } from '@/domain/logbook/legDraftTimes';
import { getLegInstants } from '@/domain/logbook/legTimes';
import { type ClockSettings, selectTimeZone } from '@/domain/rosterView/entryClock';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDayCount } from '@/domain/time/clockDisplay';
import { formatClockTime, formatDuration } from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import { toLegReference } from '@/hooks/logbook/useStoredLeg';
import { useClockSettings, useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Leg } from '@/models/roster';
import { describeLegLog } from './describeLegLog';
import { describeConditions } from './describeTotals';
import { joinFacts } from './joinFacts';
import { LegRoute } from './LegRoute';

interface LogbookLegRowProps {
  flownLeg: FlownLeg;
  /** The date that "+1" counts from. */
  epochDay: number;
}

interface TimeChip {
  field: LegTimeField;
  text: string;
}

/** A leg with everything that a logbook line takes. It opens the leg's form. */
export function LogbookLegRow({ flownLeg, epochDay }: LogbookLegRowProps): ReactElement {
  const { leg, times } = flownLeg;
  const navigation = useAppNavigation();
  const { crewRole } = useSettings();
  const formatCode = useFormatAirportCode();
  const chips = listTimeChips(leg, epochDay, useClockSettings());
  const blockText = formatDuration(times.blockMin);
  const airText = times.airMin === null ? '' : STRINGS.formatAir(formatDuration(times.airMin));
  const details = joinFacts([
    ...describeLegLog(leg.log, crewRole, times.nightLandingCount),
    ...describeConditions(times, crewRole),
  ]);
  const label = [
    formatDay(epochDay, "d 'de' MMMM"),
    ROSTER_STRINGS.formatRoute(formatCode(leg.origin), formatCode(leg.destination)),
    ...chips.map(({ field, text }) => `${LEG_LOG_STRINGS.times[field]} ${text}`),
    `${blockText} ${LEG_LOG_STRINGS.blockCaption}`,
    airText,
    details,
  ];

  return (
    <Touchable
      accessibilityLabel={label.filter(Boolean).join(', ')}
      accessibilityHint={STRINGS.correctHint}
      onPress={() => navigation.navigate('LegLog', toLegReference(flownLeg))}
      className="gap-1.5 px-3 py-2.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <LegRoute leg={leg} />
        <View className="grow flex-row items-baseline justify-end gap-2">
          {airText !== '' && <Footnote>{airText}</Footnote>}
          <AppText variant="titleMedium">{blockText}</AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {chips.map(({ field, text }) => {
          const isAirTime = field === 'takeoff' || field === 'landing';
          return (
            <View
              key={field}
              className={`rounded-md border px-1 py-0.5 ${isAirTime ? 'border-primaryContainer bg-primaryContainer' : 'border-outlineVariant bg-transparent'}`}
            >
              <AppText variant="bodySmall" color={isAirTime ? 'onPrimaryContainer' : 'onSurface'}>
                {text}
              </AppText>
            </View>
          );
        })}
      </View>
      {details !== '' && <Footnote>{details}</Footnote>}
      {leg.log?.remarks && (
        <AppText variant="bodySmall" numberOfLines={2}>
          {leg.log.remarks}
        </AppText>
      )}
    </Touchable>
  );
}

/** A block time equal to the takeoff or landing is left out: the flight was saved on the air basis. */
function listTimeChips(leg: Leg, epochDay: number, clockSettings: ClockSettings): TimeChip[] {
  const { block, takeoffMin, landingMin } = getLegInstants(leg);
  const isAirOnly = takeoffMin === block.fromMin && landingMin === block.toMin;
  const instants = {
    offBlock: [isAirOnly ? null : block.fromMin, leg.origin],
    takeoff: [takeoffMin, leg.origin],
    landing: [landingMin, leg.destination],
    onBlock: [isAirOnly ? null : block.toMin, leg.destination],
  } as const;
  return LEG_TIME_FIELDS.flatMap((field) => {
    const [epochMin, airport] = instants[field];
    if (epochMin === null) return [];
    const time = toLocalTime(epochMin, selectTimeZone(clockSettings, airport.tz));
    const text = `${formatClockTime(time.minuteOfDay)} ${formatDayCount(time.epochDay - epochDay)}`;
    return [{ field, text: text.trim() }];
  });
}
