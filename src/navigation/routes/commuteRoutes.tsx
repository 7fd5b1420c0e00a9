// The screens for commutes.

export type CommuteParamList = {
  /** Edits `commuteId`, or adds a commute. */
  CommuteForm: { commuteId: string } | undefined;
};

export const commuteScreens = <></>;
export const commuteTab = <></>;
