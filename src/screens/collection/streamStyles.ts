// The icon and tone of each collection stream.

import type { LucideIcon } from 'lucide-react-native';
import Leaf from 'lucide-react-native/icons/leaf';
import Recycle from 'lucide-react-native/icons/recycle';
import Trash from 'lucide-react-native/icons/trash-2';
import type { Stream } from '../../domain/collection/pickups';
import type { ToneName } from '../../theme/theme';

export const STREAM_STYLES: Record<
  Stream,
  { icon: LucideIcon; tone: ToneName }
> = {
  garbage: { icon: Trash, tone: 'neutral' },
  recycling: { icon: Recycle, tone: 'accent' },
  yard: { icon: Leaf, tone: 'clear' },
};
