interface ZonesV1 {
  /** The zone of acclimatisation. */
  timeZone: string;
  /** The zone of the report, where it is another. */
  entryTimeZone?: string;
}

/** Makes `timeZone` the zone of the report, as it is in every other input. */
export function migrateRbac117Input<Input extends ZonesV1>({
  entryTimeZone,
  ...input
}: Input): Omit<Input, 'entryTimeZone'> & { acclimatisationTimeZone?: string } {
  return entryTimeZone
    ? { ...input, timeZone: entryTimeZone, acclimatisationTimeZone: input.timeZone }
    : input;
}
