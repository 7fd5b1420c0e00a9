// The user's refresh: reads the position again and refetches the feeds.

import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ToastContext';
import { refreshFeeds } from '../services/feeds/feedQuery';
import { POSITION_QUERY_KEY } from '../services/session/queryKeys';

export interface Refresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

export function useRefresh(): Refresh {
  const { clock } = useDependencies();
  const { queryClient } = useSession();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    queryClient.invalidateQueries({ queryKey: POSITION_QUERY_KEY });
    const failedCount = await refreshFeeds(queryClient, clock.now());
    setIsRefreshing(false);

    if (!onlineManager.isOnline()) {
      showToast("Pegwise will update when you're back online.");
    } else if (failedCount === 0) {
      // useRefreshFailureAnnouncement announces the failures of any refresh.
      AccessibilityInfo.announceForAccessibility('Updated');
    }
  }

  return { isRefreshing, refresh };
}
