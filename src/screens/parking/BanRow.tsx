// One ban, with the home's shift on a timeline if the ban is residential.

import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScaleBar } from '../../components/ScaleBar';
import { useNow } from '../../context/NowContext';
import { describeBan, formatShiftTime } from '../../domain/parking/describeBan';
import type { ParkingBan } from '../../domain/parking/parkingBan';
import { joinDetails } from '../../domain/text';
import type { Parking } from '../../hooks/useParking';
import { spacing } from '../../theme/theme';
import { ZoneTile } from './ZoneTile';

interface Props {
  ban: ParkingBan;
  parking: Parking;
  /** Ends the secondary line: "your snow zone is G". */
  zoneText: string | null;
  onPress?(): void;
}

export function BanRow({
  ban,
  parking,
  zoneText,
  onPress,
}: Props): ReactElement {
  const { homeZone, shifts } = parking;
  const { zone } = homeZone;
  const isResidential = ban.banKind === 'residential';
  const { headline, detail } = describeBan(ban, homeZone, useNow());

  return (
    <>
      <ListRow
        leading={
          isResidential && zone?.length === 1 ? (
            <ZoneTile zone={zone} />
          ) : (
            <IconTile icon={CircleParkingOff} tone="caution" />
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
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
