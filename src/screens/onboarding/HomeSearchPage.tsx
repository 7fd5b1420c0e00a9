// The search for the home address. A result replaces any earlier choice.

import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PlaceSearch } from '../../components/PlaceSearch';
import { useShowToast } from '../../context/ToastContext';
import type { GazetteerResult } from '../../domain/places/place';
import { toResultLocation } from '../../domain/places/placeLocation';
import { HOME_LABEL } from '../../domain/places/placeRules';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { usePlaceEditor } from '../../hooks/usePlaceEditor';
import { useHomePlace } from '../../hooks/useUserData';
import { type PageProps, StepPage } from './StepPage';

export function HomeSearchPage({ onClose }: PageProps): ReactElement {
  const showToast = useShowToast();
  const { schema, saveValues } = usePlaceEditor(useHomePlace());

  const saveHome = useExclusiveAction(async (result: GazetteerResult) => {
    const { data, error } = await schema.safeParseAsync({
      label: HOME_LABEL,
      location: toResultLocation(result),
      isHome: true,
    });
    if (error) {
      showToast(error.issues.map(issue => issue.message).join(' '));
    } else if (await saveValues(data)) {
      onClose();
    }
  });

  return (
    <StepPage title="Your home" onClose={onClose}>
      <PlaceSearch
        label="Home address"
        placeholder="Your address"
        emptyQueryContent={
          <EmptyState
            icon={House}
            title="Start with your house number"
            message="For example, 510 Main St. The search runs on your phone."
          />
        }
        onSelect={saveHome.run}
      />
    </StepPage>
  );
}
