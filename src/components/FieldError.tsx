// A form's refusal, shown beside its cause and announced when it appears.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconLine } from './IconLine';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert">
      <IconLine icon={CircleAlert} tone="disrupted" text={message} />
    </View>
  );
}
