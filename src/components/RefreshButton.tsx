// The button equivalent of pull to refresh.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { Refresh } from '../hooks/useRefresh';
import { IconButton } from './IconButton';

interface Props {
  refresh: Refresh;
}

export function RefreshButton({ refresh }: Props): ReactElement {
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      isBusy={refresh.isRefreshing}
      onPress={refresh.refresh}
    />
  );
}
