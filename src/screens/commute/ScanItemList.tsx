// A commute's disruptions in travel order. A long list shows its main ones.

import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { DisruptionTile } from '../../components/DisruptionTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../context/NowContext';
import {
  type ScanItem,
  selectKeyItems,
} from '../../domain/commutes/scanCommute';
import { formatTiming } from '../../domain/disruptions/formatDisruption';
import { joinDetails } from '../../domain/text';
import { describePosition } from './describeScan';
import { useIsNarrow } from './useIsNarrow';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  items: ScanItem[];
}

export function ScanItemList({ items }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes a row, so it never stands in for a single item.
  const isCollapsible = items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems =
    isCollapsible && !isExpanded
      ? selectKeyItems(items, COLLAPSED_ROW_COUNT)
      : items;

  return (
    <RowGroup>
      {visibleItems.map(item => {
        const { disruption, isOnRoute, isAvoided, isNew } = item;
        return (
          <ListRow
            key={disruption.id}
            leading={<DisruptionTile disruption={disruption} />}
            title={disruption.title}
            tag={joinDetails(
              isOnRoute && 'On route',
              isAvoided && 'Usual route',
              isNew && 'New'
            )}
            subtitle={joinDetails(disruption.summary, disruption.dailyHours)}
            value={describePosition(item)}
            valueDetail={formatTiming(disruption, now)}
            hasLongValue={isNarrow}
            onPress={() =>
              navigation.navigate('DisruptionDetail', {
                disruptionId: disruption.id,
              })
            }
          />
        );
      })}
      {isCollapsible && (
        <Button
          kind="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
