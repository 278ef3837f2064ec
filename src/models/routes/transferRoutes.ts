export type TransferRoutes = {
  Import: undefined;
  /** `month` is "YYYY-MM": the period that the form starts with. */
  Export: { month: string } | undefined;
};
