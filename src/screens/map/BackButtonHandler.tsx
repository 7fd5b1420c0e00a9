// Takes over the Android back button while the screen is focused. It is a
// component so that a change of focus does not render the whole map again.

import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from '../../hooks/useBackButton';

interface Props {
  onBack(): void;
}

export function BackButtonHandler({ onBack }: Props): null {
  useBackButton(useIsFocused(), onBack);
  return null;
}
