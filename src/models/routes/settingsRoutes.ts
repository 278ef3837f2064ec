export type SettingsRoutes = {
  Profile: undefined;
  OperatorProfile: undefined;
  About: undefined;
};
