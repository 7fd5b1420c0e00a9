// The platform's confirmation alert for a destructive action.

import { Alert } from 'react-native';
import type { ConfirmationDialog } from '../appDependencies';

export const confirmationDialog: ConfirmationDialog = {
  confirm: ({ title, message, confirmLabel }) =>
    new Promise(resolve => {
      const decline = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: 'destructive',
            onPress: () => resolve(true),
          },
        ],
        // On Android, Back and a tap outside dismiss the alert.
        { cancelable: true, onDismiss: decline }
      );
    }),
};
