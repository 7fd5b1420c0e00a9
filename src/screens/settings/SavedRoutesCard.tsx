// The saved transit routes as badges; it opens their picker.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RouteBadge } from '../../components/RouteBadge';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatList } from '../../domain/text';
import { usePreferences } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';

export function SavedRoutesCard(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { savedRouteIds } = usePreferences();
  return (
    <Card>
      <Touchable
        aria-label={`Saved transit routes, ${formatList(savedRouteIds) || 'none'}`}
        onPress={() => navigation.navigate('SavedRoutes')}
        style={styles.row}
      >
        <View style={styles.content}>
          <AppText variant="rowTitle">Saved transit routes</AppText>
          {savedRouteIds.length > 0 ? (
            <View style={styles.badges}>
              {savedRouteIds.map(routeId => (
                <RouteBadge key={routeId} routeId={routeId} />
              ))}
            </View>
          ) : (
            <AppText variant="secondary" tone="muted">
              Add your routes to see their delays and detours
            </AppText>
          )}
        </View>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: 6,
  },
});
