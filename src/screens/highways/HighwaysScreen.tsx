// Every highway in and out of the city, the advisories and the nearby cameras.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { selectCityCameras } from '../../domain/highways/corridorReport';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useHighways } from '../../hooks/useHighways';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme/theme';
import { AdvisoryCard } from './AdvisoryCard';
import { CameraList } from './CameraList';
import { HighwayStatusList } from './HighwayStatusList';

export function HighwaysScreen(): ReactElement {
  const highways = useHighways();
  const { advisories, conditionsFeed, eventsFeed } = highways;
  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner
        updatedAt={getOldestFetchTime([conditionsFeed, eventsFeed])}
      />
      {advisories.map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      <AppText variant="secondary" tone="muted" style={styles.note}>
        The worst stretch within 100 km. Crews don't report around the clock.
      </AppText>
      <HighwayStatusList highways={highways} />
      <CameraList
        title="Cameras near the city"
        selectCameras={selectCityCameras}
      />
      <Attribution providerId="province" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
