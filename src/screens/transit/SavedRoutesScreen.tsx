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
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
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
import { RouteChecklist, type RouteOption } from './RouteChecklist';

export function SavedRoutesScreen(): ReactElement {
  usePauseDelaySampling();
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
          placeholder="Number or name"
          value={query}
          onChangeText={setQuery}
        />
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
