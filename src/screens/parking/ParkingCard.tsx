// The parking ban card on Today; one line unless the user drives.

import { useNavigation } from '@react-navigation/native';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CollapsedCard } from '../../components/CollapsedCard';
import { Section } from '../../components/Section';
import { useNow } from '../../context/NowContext';
import { describeBanReason } from '../../domain/parking/describeBan';
import { useParking } from '../../hooks/useParking';
import { usePreferences } from '../../hooks/useUserData';
import { BanSummary } from './BanSummary';

export function ParkingCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { travelMode } = usePreferences();
  const parking = useParking();
  const openParking = (): void => navigation.navigate('Parking');

  if (travelMode !== 'driver') {
    const [ban] = parking.bans;
    return (
      <CollapsedCard
        icon={CircleParking}
        title="Parking bans"
        summary={
          ban
            ? describeBanReason(ban, parking.homeZone, now)
            : 'No ban reported'
        }
        hasDisruption={ban !== undefined}
        feeds={[parking.bansFeed]}
        onPress={openParking}
      />
    );
  }
  return (
    <Section
      title="Parking"
      action={{ label: 'Details', onPress: openParking }}
    >
      <Card>
        <BanSummary parking={parking} onPress={openParking} />
      </Card>
    </Section>
  );
}
