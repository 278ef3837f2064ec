import type { RosterEntryReference } from '@/models/roster';

export type RosterRoutes = {
  RosterEntry: RosterEntryReference;
  /** Adds an entry, or edits `entry`. */
  RosterEntryForm: { entry?: RosterEntryReference } | undefined;
};
