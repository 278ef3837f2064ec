import { z } from 'zod';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROW_COUNT = 100_000;

/** What an operator's activity code stands for. */
export const activityKindSchema = z.enum([
  'leg',
  'positioning',
  'ground',
  'reserve',
  'standby',
  'dayOff',
  'leave',
]);
export type ActivityKind = z.infer<typeof activityKindSchema>;

/** The user's corrections, by upper-case code. */
const codeKindsSchema = z.record(z.string(), activityKindSchema);
export type CodeKinds = z.infer<typeof codeKindsSchema>;

export const tableFieldSchema = z.enum([
  'date',
  'activity',
  'origin',
  'destination',
  'report',
  'start',
  'end',
  'release',
  'takeoff',
  'landing',
  'flightNumber',
  'registration',
  'aircraftType',
  'role',
  'ifrTime',
  'nightTime',
  'takeoffCount',
  'landingCount',
  'nightTakeoffCount',
  'nightLandingCount',
  'remarks',
]);
export type TableField = z.infer<typeof tableFieldSchema>;

/** The zero-based column of each field that the table has. */
const columnMappingSchema = z.partialRecord(tableFieldSchema, z.int().nonnegative());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** `local` is the clock of each time's own airport. */
export const tableClockSchema = z.enum(['local', 'base', 'utc']);

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** A roster replaces the stored plan of its period. A logbook only adds and corrects legs. */
export const tableContentSchema = z.enum(['roster', 'logbook']);

const tableFormatSchema = z.object({
  content: tableContentSchema,
  columns: columnMappingSchema,
  /** Null while neither the table nor the user has said. */
  clock: tableClockSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  codeKinds: codeKindsSchema,
});
export type TableFormat = z.infer<typeof tableFormatSchema>;

export const importFormatsSchema = z.object({
  reportCodeKinds: codeKindsSchema,
  /** By the signature of the table's column titles. */
  tableFormats: z.record(z.string(), tableFormatSchema),
});
export type ImportFormats = z.infer<typeof importFormatsSchema>;
