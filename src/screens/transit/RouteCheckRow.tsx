// A route that can be saved or removed.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

export interface RouteOption {
  id: string;
  name: string;
  /** Set on a saved route that the bundled network does not have. */
  isMissing?: boolean;
}

interface Props {
  option: RouteOption;
  isSaved: boolean;
  /** True for a saved route whose delays are not sampled. */
  isUnsampled: boolean;
  onToggle(): void;
}

export function RouteCheckRow({
  option: { id, name, isMissing },
  isSaved,
  isUnsampled,
  onToggle,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const samplingProblem = isUnsampled
    ? 'Detours only · too many routes to check delays'
    : undefined;
  const problem = isMissing ? 'No longer in the route list' : samplingProblem;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSaved}
      aria-label={[`Route ${id}`, name, problem].filter(Boolean).join(', ')}
      onPress={onToggle}
    >
      <ListRow
        leading={<RouteBadge routeId={id} />}
        title={name || `Route ${id}`}
        subtitle={problem}
        trailing={
          isSaved ? (
            <CircleCheck
              size={26}
              color={colors.card}
              fill={tones.accent.text}
            />
          ) : (
            <Circle size={26} strokeWidth={1.5} color={tones.neutral.fill} />
          )
        }
      />
    </Touchable>
  );
}
