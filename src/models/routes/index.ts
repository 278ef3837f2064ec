import type { CalculatorRoutes } from './calculatorRoutes';
import type { HistoryRoutes } from './historyRoutes';
import type { LibraryRoutes } from './libraryRoutes';
import type { LogbookRoutes } from './logbookRoutes';
import type { RosterRoutes } from './rosterRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { TotalsRoutes } from './totalsRoutes';
import type { TransferRoutes } from './transferRoutes';

export type TabRoutes = {
  Home: undefined;
  /** `month` is "YYYY-MM", and defaults to the current one. Rows from `epochDay` on are unfolded. */
  Roster: { month: string; epochDay?: number } | undefined;
  History: undefined;
  Library: undefined;
  Settings: undefined;
};

type TabTarget = { screen: keyof TabRoutes } | { screen: 'Roster'; params: TabRoutes['Roster'] };

export type StackRoutes = HistoryRoutes &
  CalculatorRoutes &
  LibraryRoutes &
  LogbookRoutes &
  RosterRoutes &
  SettingsRoutes &
  TotalsRoutes &
  TransferRoutes & { Tabs: TabTarget | undefined };
