import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote, Section } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { CitationLinks } from '@/components/results/CitationLinks';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { NIGHT_KIND_STRINGS, PAYABLE_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { PAY_NIGHT_WINDOW, type PayableHours } from '@/domain/logbook/payableHours';
import { formatClockTime, formatDuration } from '@/domain/time/typedTime';

export function PayableBreakdown({ hours }: { hours: PayableHours }): ReactElement {
  return (
    <>
      {hours.summaryDutyCount > 0 && (
        <Banner tone="info" message={STRINGS.formatSummaryDuties(hours.summaryDutyCount)} />
      )}
      <Section title={STRINGS.breakdown}>
        <FigureRows rows={createRows(hours)} />
      </Section>
      <Section>
        <FigureRows rows={[{ label: STRINGS.ground, value: formatDuration(hours.groundMin) }]} />
        <Footnote>{STRINGS.groundNote}</Footnote>
      </Section>
      <NightKinds />
      <Section>
        <Footnote>{STRINGS.notes}</Footnote>
        <CitationLinks citationIds={['art43', 'art44', 'art57', 'art59']} />
      </Section>
    </>
  );
}

function createRows(hours: PayableHours): FigureRow[] {
  const { flight, positioning } = hours;
  const describeNight = (label: string, rawMin: number): string =>
    rawMin > 0 ? STRINGS.formatConverted(label, formatDuration(rawMin)) : label;
  const minutesByLabel: [string, number][] = [
    [STRINGS.dayFlight, flight.dayMin],
    [describeNight(STRINGS.nightFlight, flight.nightRawMin), flight.nightConvertedMin],
    [STRINGS.dayPositioning, positioning.dayMin],
    [
      describeNight(STRINGS.nightPositioning, positioning.nightRawMin),
      positioning.nightConvertedMin,
    ],
    [STRINGS.reserve, hours.reserveMin],
    [STRINGS.formatStandby(formatDuration(hours.standbyRawMin)), hours.standbyPaidMin],
  ];
  return [
    ...minutesByLabel.map(([label, minutes]) => ({ label, value: formatDuration(minutes) })),
    { label: STRINGS.total, value: formatDuration(hours.totalMin), isTotal: true },
  ];
}

function NightKinds(): ReactElement {
  const { title, sun, duty, payName, formatPayDescription } = NIGHT_KIND_STRINGS;
  const { startMin, endMin } = PAY_NIGHT_WINDOW;
  const pay = {
    name: payName,
    description: formatPayDescription(formatClockTime(startMin), formatClockTime(endMin)),
  };
  return (
    <Accordion icon="weather-night" title={title}>
      {[pay, sun, duty].map(({ name, description }) => (
        <View key={name} className="flex-row">
          <FieldLabel label={name} hint={description} />
        </View>
      ))}
    </Accordion>
  );
}
