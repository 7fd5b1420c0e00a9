// Tells a screen's map where its sheets end, so that Google's logo stays above
// them. Positions are distances from the top of the window, where the map starts.

import min from 'lodash-es/min';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

interface OpenSheet {
  top: number;
}

interface MapSheets {
  /** The smallest top that leaves room for the logo; 0 without a provider. */
  minSheetTop: number;
  /** The top of the highest open sheet, or null when none is open. */
  sheetTop: number | null;
  setOpenSheets?: Dispatch<SetStateAction<OpenSheet[]>>;
}

const MapSheetContext = createContext<MapSheets>({
  minSheetTop: 0,
  sheetTop: null,
});

interface Props {
  minSheetTop: number;
  children: ReactNode;
}

export function MapSheetProvider({
  minSheetTop,
  children,
}: Props): ReactElement {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const sheetTop = min(openSheets.map(sheet => sheet.top)) ?? null;
  const mapSheets = useMemo(
    () => ({ minSheetTop, sheetTop, setOpenSheets }),
    [minSheetTop, sheetTop]
  );
  return <MapSheetContext value={mapSheets}>{children}</MapSheetContext>;
}

export function useMapSheets(): MapSheets {
  return useContext(MapSheetContext);
}

/** Reports the calling sheet's `top` for as long as the sheet is mounted. */
export function useReportSheetTop(top: number): void {
  const { setOpenSheets } = useMapSheets();
  useLayoutEffect(() => {
    const sheet = { top };
    setOpenSheets?.(sheets => [...sheets, sheet]);
    return () => setOpenSheets?.(sheets => sheets.filter(it => it !== sheet));
  }, [setOpenSheets, top]);
}
