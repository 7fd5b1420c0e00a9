// A titled list of routes, each of which can be saved or removed.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

export interface RouteOption {
  id: string;
  name: string;
  /** Set on a saved route that the bundled network does not have. */
  isMissing?: boolean;
}

interface Props {
  title: string;
  options: RouteOption[];
  savedRouteIds: string[];
  /** Saved routes whose delays are not sampled. */
  unsampledRouteIds: string[];
  onToggle(routeId: string): void;
}

function describeProblem(
  { id, isMissing }: RouteOption,
  unsampledRouteIds: string[]
): string | undefined {
  if (isMissing) {
    return 'No longer in the route list';
  }
  return unsampledRouteIds.includes(id)
    ? 'Detours only · too many routes to check delays'
    : undefined;
}

export function RouteChecklist({
  title,
  options,
  savedRouteIds,
  unsampledRouteIds,
  onToggle,
}: Props): ReactElement | null {
  const { colors, tones } = useTheme();
  if (options.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        <RowGroup>
          {options.map(option => {
            const { id, name } = option;
            const isSaved = savedRouteIds.includes(id);
            const problem = describeProblem(option, unsampledRouteIds);
            const labelParts = [`Route ${id}`, name, problem];
            return (
              <Touchable
                key={id}
                role="checkbox"
                aria-checked={isSaved}
                aria-label={labelParts.filter(Boolean).join(', ')}
                onPress={() => onToggle(id)}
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
                      <Circle
                        size={26}
                        strokeWidth={1.5}
                        color={tones.neutral.fill}
                      />
                    )
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </Card>
    </Section>
  );
}
