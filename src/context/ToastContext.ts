// Shows and announces a short message, such as a failed save.

import { createRequiredContext } from './createRequiredContext';

export const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');
