// The origin and destination of a commute, chosen from the saved places.

import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useEffect, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../domain/text';
import type { Endpoints } from '../../hooks/useCommuteForm';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePlaces } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';
import { SavedPlaceSheet } from './SavedPlaceSheet';

const FIELDS = [
  {
    name: 'originPlaceId',
    label: 'From',
    prompt: 'Choose a start',
    icon: CircleDot,
  },
  {
    name: 'destPlaceId',
    label: 'To',
    prompt: 'Choose a destination',
    icon: Flag,
  },
] as const;

type Field = (typeof FIELDS)[number];

interface PlaceRequest {
  field: Field;
  /** The places that existed before Add Place opened. */
  knownIds: string[];
}

interface Props {
  endpoints: Endpoints;
  errors: FieldErrors<Endpoints>;
  onChange(endpoints: Partial<Endpoints>): void;
}

export function EndpointFields({
  endpoints,
  errors,
  onChange,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const places = usePlaces();
  const [openField, setOpenField] = useState<Field | null>(null);
  const [request, setRequest] = useState<PlaceRequest | null>(null);

  // The place saved through Add Place fills the field that asked for it.
  const addedPlace =
    request && places.find(place => !request.knownIds.includes(place.id));
  useEffect(() => {
    if (request && addedPlace) {
      setRequest(null);
      onChange({ [request.field.name]: addedPlace.id });
    }
  }, [addedPlace, onChange, request]);

  function addPlace(field: Field): void {
    setOpenField(null);
    setRequest({ field, knownIds: places.map(place => place.id) });
    navigation.navigate('AddPlace');
  }

  function openSheet(field: Field): void {
    Keyboard.dismiss();
    setOpenField(field);
  }

  function renderField(field: Field): ReactElement {
    const place = places.find(({ id }) => id === endpoints[field.name]);
    const error = errors[field.name]?.message;
    const title = place?.label ?? field.prompt;
    return (
      <View key={field.name}>
        <ListRow
          leading={
            !isCompact && (
              <IconTile icon={field.icon} tone={place ? 'accent' : 'neutral'} />
            )
          }
          title={title}
          subtitle={joinDetails(field.label, place?.address)}
          accessibilityLabel={`${field.label}: ${title}`}
          onPress={() => openSheet(field)}
        />
        {error ? (
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
        ) : null}
      </View>
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.rows}>
          <RowGroup>{FIELDS.map(renderField)}</RowGroup>
        </View>
        <IconButton
          kind="plain"
          icon={ArrowUpDown}
          label="Swap start and destination"
          onPress={() =>
            onChange({
              originPlaceId: endpoints.destPlaceId,
              destPlaceId: endpoints.originPlaceId,
            })
          }
        />
      </Card>
      {openField && (
        <SavedPlaceSheet
          title={openField.prompt}
          selectedId={endpoints[openField.name]}
          onSelect={placeId => {
            onChange({ [openField.name]: placeId });
            setOpenField(null);
          }}
          onAddPlace={() => addPlace(openField)}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  rows: { flex: 1 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
