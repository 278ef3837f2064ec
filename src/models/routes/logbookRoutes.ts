export type LogbookRoutes = {
  /** `month` is "YYYY-MM", and defaults to the current month. */
  Logbook: { month: string } | undefined;
  Airports: undefined;
  Airport: { airportId: string };
  AirportForm: { airportId?: string } | undefined;
};
