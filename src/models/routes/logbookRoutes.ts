import type { LegLog } from '@/models/legLog';
import type { Leg, RosterEntryReference } from '@/models/roster';

/** An airport that a search did not find. The picker selects it once `id` is stored. */
export interface NewAirport {
  id: string;
  query: string;
}

/** Identifies a leg of a stored duty by its off-block time. */
export interface LegReference extends RosterEntryReference {
  legStartUtc: string;
}

/** The param that `LegLogDraft` sets on the route that opened it. */
export interface LegLogResult {
  fieldId: string;
  log: LegLog | undefined;
}

export type LogbookRoutes = {
  /** `month` is "YYYY-MM", and defaults to the current month. */
  Logbook: { month: string } | undefined;
  Career: undefined;
  OpeningBalance: { balanceId: string } | undefined;
  Recency: undefined;
  PayableHours: { month: string };
  Airports: undefined;
  Airport: { airportId: string };
  /** Edits `airportId`, or adds an airport, for a picker as `newAirport`. */
  AirportForm: { airportId?: string; newAirport?: NewAirport } | undefined;
  LegLog: LegReference;
  /** Edits the log of a leg that the form at `formRouteKey` has not stored yet. */
  LegLogDraft: { leg: Leg; formRouteKey: string; fieldId: string };
};
