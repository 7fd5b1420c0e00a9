// The open session, and the action that erases it.

import type { Session } from '../services/session/session';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

/** Provides "Delete all", which ends in a first launch. */
export const [EraseDataContext, useEraseData] =
  createRequiredContext<() => void>('EraseDataContext');
