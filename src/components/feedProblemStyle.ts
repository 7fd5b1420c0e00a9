// The icon and tone of a feed's problem. A missing connection or API key is
// neutral, because it affects many cards at once.

import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ProblemKind } from '../helpers/feedStatus';
import type { ToneName } from '../theme/theme';

export function getProblemStyle(kind: ProblemKind): {
  icon: LucideIcon;
  tone: ToneName;
} {
  switch (kind) {
    case 'offline':
      return { icon: WifiOff, tone: 'neutral' };
    case 'unavailable':
      return { icon: CloudOff, tone: 'neutral' };
    default:
      return { icon: RefreshCwOff, tone: 'watch' };
  }
}
