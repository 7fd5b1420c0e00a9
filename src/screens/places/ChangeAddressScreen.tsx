// The search that gives the open place form another address.

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { PlaceSearch } from '../../components/PlaceSearch';

export function ChangeAddressScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <KeyboardAwareView>
      <PlaceSearch
        label="New address"
        placeholder="Address or place"
        onSelect={changedAddress =>
          navigation.dispatch(
            StackActions.popTo('PlaceForm', { changedAddress }, { merge: true })
          )
        }
      />
    </KeyboardAwareView>
  );
}
