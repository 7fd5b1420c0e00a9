// Opens the session at launch, and replaces it after "Delete all".

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { AppDependencies } from '../services/appDependencies';
import { eraseStoredData } from '../services/session/eraseStoredData';
import { openSession, type Session } from '../services/session/session';
import { useRefreshFailureAnnouncement } from './useRefreshFailureAnnouncement';

export type SessionState =
  | { status: 'opening' | 'erasing' | 'open_failed' | 'erase_failed' }
  | { status: 'open'; session: Session };

interface SessionLifecycle {
  state: SessionState;
  retryOpen(): void;
  eraseData(): void;
}

export function useSessionLifecycle(
  dependencies: AppDependencies
): SessionLifecycle {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  useRefreshFailureAnnouncement(
    state.status === 'open' ? state.session.queryClient : null
  );

  useEffect(() => {
    const { foregroundMonitor, networkMonitor } = dependencies;
    onlineManager.setEventListener(setOnline =>
      networkMonitor.subscribe(setOnline)
    );
    focusManager.setEventListener(onFocus =>
      foregroundMonitor.subscribe(() => onFocus())
    );
  }, [dependencies]);

  useEffect(() => {
    if (state.status === 'opening') {
      openSession(dependencies).then(
        session => setState({ status: 'open', session }),
        () => setState({ status: 'open_failed' })
      );
    } else if (state.status === 'erasing') {
      eraseStoredData(dependencies).then(
        () => setState({ status: 'opening' }),
        () => setState({ status: 'erase_failed' })
      );
    }
  }, [dependencies, state.status]);

  return {
    state,
    retryOpen: () => setState({ status: 'opening' }),
    eraseData() {
      if (state.status === 'open') {
        state.session.close();
      }
      setState({ status: 'erasing' });
    },
  };
}
