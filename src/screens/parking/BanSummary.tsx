// The most pressing ban, with the home's shift on a timeline.

import CircleParking from 'lucide-react-native/icons/circle-parking';
import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScaleBar } from '../../components/ScaleBar';
import { useNow } from '../../context/NowContext';
import { describeBan, formatShiftTime } from '../../domain/parking/describeBan';
import { joinDetails } from '../../domain/text';
import type { Parking } from '../../hooks/useParking';
import { spacing } from '../../theme/theme';
import { ZoneTile } from './ZoneTile';

interface Props {
  parking: Parking;
  onPress?(): void;
}

export function BanSummary({ parking, onPress }: Props): ReactElement {
  const now = useNow();
  const { bans, bansFeed, homeZone, shifts, shiftsFeed } = parking;
  const [ban] = bans;
  const { zone } = homeZone;
  const isResidential = ban?.banKind === 'residential';
  const { headline, detail } = ban
    ? describeBan(ban, homeZone, now)
    : {
        headline: 'No parking ban reported',
        detail: 'Always follow posted signs',
      };
  const zoneText = zone && !isResidential && `your snow zone is ${zone}`;

  return (
    <FeedContent feed={bansFeed}>
      <ListRow
        leading={
          isResidential && zone?.length === 1 ? (
            <ZoneTile zone={zone} />
          ) : (
            <IconTile
              icon={ban ? CircleParkingOff : CircleParking}
              tone={ban ? 'caution' : 'neutral'}
            />
          )
        }
        title={headline}
        subtitle={joinDetails(detail, zoneText)}
        onPress={onPress}
      />
      {isResidential && homeZone.shift && (
        <View style={styles.timeline}>
          <ScaleBar
            steps={shifts.map(shift => {
              const [label = '', time = ''] = formatShiftTime(
                shift.startAt
              ).split(' ');
              const isCurrent = shift === homeZone.shift;
              return {
                label,
                detail: time,
                tone: isCurrent ? 'caution' : 'neutral',
                isCurrent,
              };
            })}
          />
        </View>
      )}
      {isResidential && <FeedStatusNote feed={shiftsFeed} hasLabel />}
    </FeedContent>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
