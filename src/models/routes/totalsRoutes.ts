export type TotalsRoutes = {
  ActiveDuty: undefined;
  /** `month` is "YYYY-MM", and defaults to the current month. */
  Totals: { month: string } | undefined;
};
