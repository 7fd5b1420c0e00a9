// The screens for highways, cameras, events and news.

export type ProvinceParamList = {
  Camera: { cameraId: string };
  Events: undefined;
};

export const provinceScreens = <></>;
