// A searchable list of routes; each tap saves or removes one at once.

import xor from 'lodash-es/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { formatCount } from '../../domain/text';
import { searchRoutes } from '../../domain/transit/routeSearch';
import {
  usePauseDelaySampling,
  useSamplingPlan,
} from '../../hooks/useRouteDelays';
import { useTransitRoutes } from '../../hooks/useTransitRoutes';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';
import { RouteChecklist, type RouteOption } from './RouteChecklist';

export function SavedRoutesScreen(): ReactElement {
  usePauseDelaySampling();
  const { savedRouteIds } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { plan } = useSamplingPlan();
  const { data: routes, isError, refetch } = useTransitRoutes();
  const [query, setQuery] = useState('');
  // The sections keep their rows, so that none moves under the user's finger.
  const [initialRouteIds] = useState(savedRouteIds);

  function renderRoutes(knownRoutes: RouteOption[]): ReactElement {
    const initialOptions = initialRouteIds.map(
      id =>
        knownRoutes.find(route => route.id === id) ?? {
          id,
          name: '',
          isMissing: true,
        }
    );
    const otherOptions = knownRoutes.filter(
      route => !initialRouteIds.includes(route.id)
    );
    const listProps = {
      savedRouteIds,
      unsampledRouteIds: plan?.unsampledRouteIds ?? [],
      onToggle: (routeId: string) =>
        updatePreferences({ savedRouteIds: xor(savedRouteIds, [routeId]) }),
    };
    if (query.trim() === '') {
      return (
        <>
          <RouteChecklist
            title="Saved"
            options={initialOptions}
            {...listProps}
          />
          <RouteChecklist
            title={initialOptions.length > 0 ? 'More routes' : 'All routes'}
            options={otherOptions}
            {...listProps}
          />
        </>
      );
    }
    const matches = searchRoutes([...initialOptions, ...otherOptions], query);
    return matches.length > 0 ? (
      <RouteChecklist title="Results" options={matches} {...listProps} />
    ) : (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matching route"
        message="Many numbers changed in June 2025. Try a street, like Pembina."
      />
    );
  }

  return (
    <KeyboardAwareView>
      <View style={styles.header}>
        <SearchField
          label="Search routes"
          placeholder="Route number or name"
          value={query}
          onChangeText={setQuery}
        />
        <AppText variant="secondary" tone="muted" style={styles.count}>
          {savedRouteIds.length === 0
            ? 'Choose the routes you ride to see their delays and detours.'
            : `${formatCount(savedRouteIds.length, 'route')} saved`}
        </AppText>
      </View>
      <Screen>
        {routes && renderRoutes(routes)}
        {!routes && !isError && (
          <Card>
            <SkeletonRows rowCount={6} />
          </Card>
        )}
        {!routes && isError && (
          <EmptyState
            icon={TriangleAlert}
            tone="caution"
            title="Couldn't load the routes"
            message="Pegwise couldn't read its list of routes. Your saved routes are safe."
            action={{ label: 'Try again', onPress: refetch }}
          />
        )}
      </Screen>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  count: { paddingHorizontal: spacing.xs },
});
