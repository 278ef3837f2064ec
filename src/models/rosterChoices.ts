import { z } from 'zod';

/** The clock of roster times: that of each airport, that of the base, or UTC. */
export const rosterClockSchema = z.enum(['local', 'base', 'utc']);
export type RosterClock = z.infer<typeof rosterClockSchema>;

export const airportCodeKindSchema = z.enum(['iata', 'icao']);
export type AirportCodeKind = z.infer<typeof airportCodeKindSchema>;

export const rosterChoicesSchema = z.object({
  clock: rosterClockSchema,
  airportCodeKind: airportCodeKindSchema,
});
