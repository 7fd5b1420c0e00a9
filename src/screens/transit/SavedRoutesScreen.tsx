// A searchable list of routes; each tap saves or removes one at once.

import { useNavigation } from '@react-navigation/native';
import xor from 'lodash-es/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { SearchField } from '../../components/SearchField';
import {
  type ListSection,
  SectionedList,
} from '../../components/SectionedList';
import { SkeletonRows } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../domain/text';
import { searchRoutes } from '../../domain/transit/routeSearch';
import {
  usePauseDelaySampling,
  useSamplingPlan,
} from '../../hooks/useRouteDelays';
import { useTransitRoutes } from '../../hooks/useTransitRoutes';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';
import { RouteCheckRow, type RouteOption } from './RouteCheckRow';

function buildSections(
  routes: RouteOption[],
  savedRouteIds: string[],
  query: string
): ListSection<RouteOption>[] {
  const saved = savedRouteIds.map(
    id =>
      routes.find(route => route.id === id) ?? { id, name: '', isMissing: true }
  );
  const others = routes.filter(route => !savedRouteIds.includes(route.id));
  if (query.trim() !== '') {
    return [
      { title: 'Results', items: searchRoutes([...saved, ...others], query) },
    ];
  }
  return [
    { title: 'Saved', items: saved },
    { title: saved.length > 0 ? 'More routes' : 'All routes', items: others },
  ];
}

export function SavedRoutesScreen(): ReactElement {
  const pauseDelaySampling = usePauseDelaySampling();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { savedRouteIds } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { plan } = useSamplingPlan();
  const { data: routes, isError, refetch } = useTransitRoutes();
  const [query, setQuery] = useState('');
  // The sections keep their rows, so that none moves under the user's finger.
  const [initialRouteIds] = useState(savedRouteIds);

  function toggleRoute(routeId: string): void {
    pauseDelaySampling();
    updatePreferences({ savedRouteIds: xor(savedRouteIds, [routeId]) });
  }

  function renderEmptyContent(): ReactElement {
    if (routes) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matching route"
          message="Many numbers changed in June 2025. Try a street, like Pembina."
        />
      );
    }
    return isError ? (
      <EmptyState
        icon={TriangleAlert}
        tone="caution"
        title="Couldn't load the routes"
        message="Pegwise couldn't read its list of routes. Your saved routes are safe."
        action={{ label: 'Try again', onPress: refetch }}
      />
    ) : (
      <Card>
        <SkeletonRows rowCount={6} />
      </Card>
    );
  }

  return (
    <KeyboardAwareView>
      <View style={styles.header}>
        <SearchField
          label="Search routes"
          placeholder="Number or name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SectionedList
        sections={routes ? buildSections(routes, initialRouteIds, query) : []}
        getKey={option => option.id}
        renderRow={option => (
          <RouteCheckRow
            option={option}
            isSaved={savedRouteIds.includes(option.id)}
            isUnsampled={plan?.unsampledRouteIds.includes(option.id) ?? false}
            onToggle={() => toggleRoute(option.id)}
          />
        )}
        emptyContent={renderEmptyContent()}
      />
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <AppText variant="label" aria-live="polite" style={styles.count}>
          {savedRouteIds.length === 0
            ? 'Tap the routes you ride'
            : `${formatCount(savedRouteIds.length, 'route')} saved`}
        </AppText>
        <Button label="Done" onPress={navigation.goBack} />
      </View>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  count: { flex: 1 },
});
