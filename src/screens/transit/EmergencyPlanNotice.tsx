// States an emergency service plan, and links to the agency's own updates.

import ExternalLink from 'lucide-react-native/icons/external-link';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { EMERGENCY_PLAN_TITLE } from '../../domain/transit/transitBriefing';
import { useEmergencyPlan } from '../../hooks/useEmergencyPlan';
import { useOpenLink } from '../../hooks/useOpenLink';
import { radii, spacing } from '../../theme/theme';

const AGENCY_URL = 'https://winnipegtransit.com';
const ADVICE = 'Times may be wrong. Tap for the latest from Winnipeg Transit.';

export function EmergencyPlanNotice(): ReactElement | null {
  const { text, tint } = useTheme().tones.disrupted;
  const openLink = useOpenLink();
  const { emergencyPlan } = useEmergencyPlan();
  if (!emergencyPlan) {
    return null;
  }
  return (
    <Touchable
      role="link"
      aria-label={`${EMERGENCY_PLAN_TITLE}. ${emergencyPlan.message} ${ADVICE}`}
      onPress={() => openLink(AGENCY_URL)}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View style={styles.heading}>
        <Siren size={20} color={text} />
        <AppText variant="rowTitle" tone="disrupted" style={styles.title}>
          {EMERGENCY_PLAN_TITLE}
        </AppText>
        <ExternalLink size={16} color={text} />
      </View>
      <AppText variant="secondary">
        {`${emergencyPlan.message} ${ADVICE}`.trim()}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
