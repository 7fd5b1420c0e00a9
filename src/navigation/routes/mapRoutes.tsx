// The screens for the map.

export type MapParamList = object;

export const mapScreens = <></>;
export const mapTab = <></>;
