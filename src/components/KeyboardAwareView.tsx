// Fills its parent and shrinks when the keyboard opens. Android needs this as
// well as iOS, because an edge-to-edge window is not resized.

import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

interface Props {
  children: ReactNode;
}

export function KeyboardAwareView({ children }: Props): ReactElement {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.view}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
