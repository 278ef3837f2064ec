export type SettingsRoutes = {
  Profile: undefined;
  OwnAgreement: undefined;
  OperatorProfile: undefined;
  About: undefined;
};
