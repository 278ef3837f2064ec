export type HistoryRoutes = {
  Record: { recordId: string };
  Backup: undefined;
};
