import type { RosterEntryReference } from '@/models/roster';

export type TotalsRoutes = {
  AddLeg: RosterEntryReference;
  /** `month` is "YYYY-MM", and defaults to the current month. */
  Totals: { month: string } | undefined;
  PriorHours: undefined;
};
