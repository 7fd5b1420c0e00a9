// A notice that can be tapped.

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';

interface Props extends ComponentProps<typeof Notice> {
  onPress(): void;
}

export function NoticeButton({ onPress, ...notice }: Props): ReactElement {
  return (
    <Touchable
      aria-label={notice.text}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Notice {...notice} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
