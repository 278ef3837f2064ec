export type TransferRoutes = {
  Import: undefined;
  ImportPaste: undefined;
  /** These two show the draft of the import session. */
  ImportColumns: undefined;
  ImportReview: undefined;
  /** `month` is "YYYY-MM": the period that the form starts with. */
  Export: { month: string } | undefined;
};
