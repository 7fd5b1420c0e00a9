// Names, moves, saves and deletes a place.

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldError } from '../../components/FieldError';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { TextField } from '../../components/TextField';
import type { GazetteerResult, Place } from '../../domain/places/place';
import { toResultLocation } from '../../domain/places/placeLocation';
import {
  listUnusedLabels,
  type PlaceFormValues,
} from '../../domain/places/placeRules';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import {
  useConfirmDeletePlace,
  usePlaceEditor,
} from '../../hooks/usePlaceEditor';
import { usePlaces } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';
import { AddressConfirmation } from './AddressConfirmation';
import { HomeSwitch } from './HomeSwitch';
import { PlaceLocationCard } from './PlaceLocationCard';

interface Props {
  /** The saved place that is edited; undefined for a new one. */
  place?: Place;
  defaultValues: PlaceFormValues;
  /** Replaces the location each time that it changes. */
  changedAddress?: GazetteerResult;
  /** The number of screens to close after a save. */
  popCount?: number;
}

export function PlaceForm({
  place,
  defaultValues,
  changedAddress,
  popCount = 1,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const places = usePlaces();
  // Held in state, so that saving does not change the layout as it closes.
  const [opensAsHome] = useState(defaultValues.isHome);
  const [labelChoices] = useState(
    place || opensAsHome ? [] : listUnusedLabels(places)
  );
  const { schema, saveValues } = usePlaceEditor(place ?? null);
  const confirmDeletePlace = useConfirmDeletePlace();

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { field: label } = useController({ control, name: 'label' });
  const { field: location } = useController({ control, name: 'location' });
  const { field: isHome } = useController({ control, name: 'isHome' });
  const { errors, isDirty } = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  useEffect(() => {
    if (changedAddress) {
      setValue('location', toResultLocation(changedAddress), {
        shouldDirty: true,
      });
    }
    // A location that will be refused says so before the user names it.
    trigger('location');
  }, [changedAddress, setValue, trigger]);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.dispatch(StackActions.pop(popCount));
  }

  const save = useExclusiveAction(
    handleSubmit(async values => {
      if (await saveValues(values)) {
        closeForm();
      }
    })
  );
  const remove = useExclusiveAction(async (savedPlace: Place) => {
    if (await confirmDeletePlace(savedPlace)) {
      closeForm();
    }
  });
  const searchAddress = useCallback(
    () => navigation.navigate('ChangeAddress'),
    [navigation]
  );

  // Shown first when the form opens as a home, and otherwise below the switch.
  const confirmation = isHome.value && !location.value.civicAddress && (
    <AddressConfirmation
      point={location.value}
      onConfirm={address => location.onChange(toResultLocation(address))}
      onSearch={searchAddress}
    />
  );

  return (
    <KeyboardAwareView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {opensAsHome && confirmation}
        <View style={styles.nameField}>
          <TextField
            ref={label.ref}
            label="Name"
            placeholder="Name this place"
            value={label.value}
            error={errors.label?.message}
            onChangeText={label.onChange}
            onBlur={label.onBlur}
          />
          {labelChoices.length > 0 && (
            <ChipGroup
              label="Common names"
              options={labelChoices.map(value => ({ value, label: value }))}
              selectedValue={label.value}
              onSelect={label.onChange}
            />
          )}
        </View>
        <PlaceLocationCard
          location={location.value}
          isHome={isHome.value}
          placeId={place?.id}
          onChangeAddress={searchAddress}
        />
        <HomeSwitch
          placeId={place?.id}
          isOn={isHome.value}
          onChange={isHome.onChange}
        />
        {!opensAsHome && confirmation}
        {place && (
          <Button
            kind="destructive"
            icon={Trash}
            label="Delete place"
            onPress={() => remove.run(place)}
          />
        )}
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {errors.location?.message ? (
          <FieldError message={errors.location.message} />
        ) : null}
        <Button label="Save" isBusy={save.isRunning} onPress={save.run} />
      </View>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  nameField: { gap: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
