// The City Signal badge on Today. Screen readers read it as one element.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useTheme } from '../../context/ThemeContext';
import type { SignalResult } from '../../domain/signal/signalResult';
import { joinDetails } from '../../domain/text';
import { TRAVEL_MODE_LABELS } from '../../domain/travelMode';
import { usePreferences } from '../../hooks/useUserData';
import { radii, spacing } from '../../theme/theme';
import { formatLevel, listSignalLines } from './describeSignal';
import { SignalHeadline } from './SignalHeadline';
import { getLevelStyle } from './signalStyles';

interface Props {
  result: SignalResult;
  /** "Updated 07:10", for screen readers. */
  ageText: string;
}

export function SignalCard({ result, ageText }: Props): ReactElement {
  const navigation = useNavigation();
  const { position } = useDisruptions();
  const { travelMode } = usePreferences();
  const { tone } = getLevelStyle(result.level);
  const { fill, text, tint } = useTheme().tones[tone];
  const lines = listSignalLines(result);
  const subtitle = joinDetails(
    TRAVEL_MODE_LABELS[travelMode],
    `near ${position.name}`
  );
  const label = [
    `City Signal: ${formatLevel(result)}`,
    ...lines.map(line => line.text),
    joinDetails(subtitle, position.isApproximate && 'Approximate'),
    ageText,
  ].join('. ');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows the whole calculation"
      onPress={() => navigation.navigate('SignalBreakdown')}
      style={[styles.card, { backgroundColor: tint }]}
    >
      <SignalHeadline
        result={result}
        subtitle={subtitle}
        isApproximate={position.isApproximate}
      />
      <View style={[styles.divider, { backgroundColor: fill }]} />
      {lines.map(({ icon: Icon, points, text: lineText }) => (
        <View key={lineText} style={styles.line}>
          <Icon size={18} color={text} />
          <AppText
            variant={points ? 'label' : 'secondary'}
            style={styles.lineText}
          >
            {lineText}
          </AppText>
          {points !== undefined && (
            <AppText variant="label" tone={tone} isTabular>
              +{points}
            </AppText>
          )}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, padding: 20, gap: spacing.md },
  divider: { height: 1, opacity: 0.25 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lineText: { flex: 1 },
});
