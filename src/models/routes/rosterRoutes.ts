import type { RosterEntryReference } from '@/models/roster';

export interface RosterEntryFormParams {
  /** The entry to edit or duplicate. Without it the form adds one. */
  entry?: RosterEntryReference;
  /** `addLeg` edits `entry` with the focus on a new last leg. Defaults to `edit`. */
  mode?: 'edit' | 'duplicate' | 'addLeg';
  /** The activity of `entry` whose details, with its logbook fields, start expanded. */
  activityIndex?: number;
  /** The date of a new entry. Defaults to today. */
  epochDay?: number;
}

export type RosterRoutes = {
  RosterEntry: RosterEntryReference;
  RosterEntryForm: RosterEntryFormParams | undefined;
};
