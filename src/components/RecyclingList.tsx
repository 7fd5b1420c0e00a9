// A long list of recycled rows.

import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import type { Refresh } from '../hooks/useRefresh';

/** Points rendered beyond the viewport: the phone's default, on every platform. */
const DRAW_DISTANCE = 250;
/** Each batch costs a layout pass; FlashList's default batch is 2 rows. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

interface Props<Item> extends FlashListProps<Item> {
  /** Enables pull to refresh. */
  refresh?: Refresh;
}

export function RecyclingList<Item>({
  refresh,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      // Filtering and ranking reorder the rows, so none is worth anchoring to.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh?.isRefreshing}
      onRefresh={refresh?.refresh}
      {...listProps}
    />
  );
}
