// Rows with a divider between each two, and the divider on its own.

import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import { ProgressiveChildren } from './ProgressiveChildren';

/** About one viewport of rows. */
const INITIAL_ROW_COUNT = 8;

interface Props {
  children: ReactNode;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

export function RowGroup({ children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      <ProgressiveChildren initialCount={INITIAL_ROW_COUNT}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </ProgressiveChildren>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg },
});
