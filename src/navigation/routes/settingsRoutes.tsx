// The screens for collection and settings.

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens = <></>;
export const collectionTab = <></>;
