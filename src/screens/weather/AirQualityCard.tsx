// The Air Quality Health Index card on Today.

import { useNavigation } from '@react-navigation/native';
import range from 'lodash-es/range';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import {
  AQHI_BANDS,
  findCurrentReading,
  formatAqhi,
  getAqhiRisk,
} from '../../domain/weather/airQuality';
import { useFeed } from '../../hooks/useFeed';
import { aqhiFeed } from '../../services/feeds/weather/aqhiFeed';
import { radii, spacing } from '../../theme/theme';
import { AQHI_TONES } from './aqhiTones';
import { MetricCard } from './MetricCard';

/** 1 to 10, then "10+". */
const METER_STEPS = range(1, 12);

export function AirQualityCard(): ReactElement {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const feed = useFeed(aqhiFeed);
  const reading = findCurrentReading(feed.records, useNow());
  const aqhi = reading?.aqhi ?? 0;
  const risk = getAqhiRisk(aqhi);
  const { label } = AQHI_BANDS[risk];
  const text = formatAqhi(aqhi);

  return (
    <MetricCard
      feed={feed}
      icon={Wind}
      value={reading && { text, spokenText: `${text}, ${label}` }}
      onPress={() => navigation.navigate('AirQuality')}
    >
      <AppText variant="label" tone={AQHI_TONES[risk]}>
        {label}
      </AppText>
      <View style={styles.meter}>
        {METER_STEPS.map(step => (
          <View
            key={step}
            style={[
              styles.step,
              { backgroundColor: tones[AQHI_TONES[getAqhiRisk(step)]].fill },
              step > aqhi && styles.unreached,
            ]}
          />
        ))}
      </View>
    </MetricCard>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2, marginTop: spacing.sm },
  step: { flex: 1, height: 6, borderRadius: radii.full },
  unreached: { opacity: 0.2 },
});
