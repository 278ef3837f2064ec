import { createFailure, createSuccess, type Result } from '@/domain/result';
import { findSpanError, type SpanErrorCode } from '@/domain/time/instant';
import {
  partitionInterval,
  sumIntervalMinutes,
  toPeriod,
  toSpanInterval,
} from '@/domain/time/interval';
import type { FlightInput, FlightOutput } from '@/models/flight';
import { type AutomaticErrorCode, splitByElevation } from './automaticDayNight';
import { type ManualErrorCode, splitBySunTimes } from './manualDayNight';

export type FlightErrorCode = SpanErrorCode | AutomaticErrorCode | ManualErrorCode;

/** Returns the total, day and night time of one leg. No setting affects the result. */
export function calculateFlightTime(input: FlightInput): Result<FlightOutput, FlightErrorCode> {
  const flight = toSpanInterval(input);
  const spanError = findSpanError(flight.fromMin, flight.toMin);
  if (spanError) return createFailure(spanError);

  const split =
    input.mode === 'auto' ? splitByElevation(input, flight) : splitBySunTimes(input, flight);
  if (!split.ok) return split;

  const { dayIntervals, route } = split.value;
  const totalMin = flight.toMin - flight.fromMin;
  const dayMin = sumIntervalMinutes(dayIntervals);
  const segments = partitionInterval(flight, dayIntervals).map((part) => ({
    ...toPeriod(part),
    isNight: !part.isInside,
  }));
  return createSuccess({ totalMin, dayMin, nightMin: totalMin - dayMin, segments, route });
}
