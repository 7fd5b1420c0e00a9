// Adds, edits or deletes a commute.

import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconLine } from '../../components/IconLine';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TravelModePicker } from '../../components/TravelModePicker';
import { COMMUTE_LIMIT_MESSAGE } from '../../domain/commutes/commuteForm';
import { useCommuteForm } from '../../hooks/useCommuteForm';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/theme';
import { EndpointFields } from './EndpointFields';

export function CommuteFormScreen({
  route,
}: StackScreenProps<'CommuteForm'>): ReactElement {
  const commuteId = route.params?.commuteId;
  const { form, isAtLimit, isSaving, setEndpoints, submit, confirmDelete } =
    useCommuteForm(commuteId);
  const { control, formState } = form;
  const { errors } = formState;
  const mode = useController({ control, name: 'mode' }).field;
  const label = useController({ control, name: 'label' }).field;
  const [originPlaceId, destPlaceId] = form.watch([
    'originPlaceId',
    'destPlaceId',
  ]);

  return (
    <KeyboardAwareView>
      <Screen>
        {isAtLimit && !errors.root && (
          <Notice
            icon={TriangleAlert}
            tone="watch"
            text={COMMUTE_LIMIT_MESSAGE}
          />
        )}
        <EndpointFields
          endpoints={{ originPlaceId, destPlaceId }}
          errors={errors}
          onChange={setEndpoints}
        />
        <View style={styles.field}>
          <AppText variant="label" style={styles.inset}>
            How you travel
          </AppText>
          <TravelModePicker
            selectedValue={mode.value}
            onSelect={mode.onChange}
          />
          <IconLine
            icon={Info}
            text={
              mode.value === 'transit'
                ? 'Winnipeg Transit gets both points to plan it.'
                : 'Your likely route is worked out on this phone.'
            }
            style={styles.inset}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label="Name"
            placeholder="Morning commute"
            value={label.value}
            error={errors.label?.message}
            onChangeText={label.onChange}
            onBlur={label.onBlur}
          />
        </View>
        <View style={styles.actions}>
          {errors.root?.message ? (
            <FieldError message={errors.root.message} />
          ) : null}
          <Button label="Save commute" isBusy={isSaving} onPress={submit} />
          {commuteId !== undefined && (
            <Button
              kind="destructive"
              icon={Trash}
              label="Delete commute"
              onPress={confirmDelete}
            />
          )}
        </View>
      </Screen>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
