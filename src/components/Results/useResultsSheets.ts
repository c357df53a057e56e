import { useCallback, useState } from 'react';

export type ResultsSheetState =
  | { type: 'risk'; riskId: string }
  | { type: 'stack'; riskIds: ReadonlySet<string> }
  | { type: 'filters' | 'share' | 'publication' };

export interface ResultsSheets {
  currentSheet: ResultsSheetState | undefined;
  openSheet: (sheet: ResultsSheetState) => void;
  openRisk: (riskId: string) => void;
  /** Opens the risk of a lone dot, or the list of a stack. */
  openDot: (riskIds: string[]) => void;
  closeSheet: () => void;
}

/** One sheet shows at a time. Closing a risk that was opened from a stack returns to the stack. */
export function useResultsSheets(): ResultsSheets {
  const [sheets, setSheets] = useState<ResultsSheetState[]>([]);

  const openSheet = useCallback((sheet: ResultsSheetState) => setSheets([sheet]), []);
  const closeSheet = useCallback(() => setSheets((current) => current.slice(0, -1)), []);

  const openRisk = useCallback((riskId: string) => {
    setSheets((current) => [
      ...current.filter(({ type }) => type === 'stack'),
      { type: 'risk', riskId },
    ]);
  }, []);

  const openDot = useCallback(
    (riskIds: string[]) => {
      if (riskIds.length > 1) openSheet({ type: 'stack', riskIds: new Set(riskIds) });
      else if (riskIds[0]) openRisk(riskIds[0]);
    },
    [openSheet, openRisk],
  );

  return { currentSheet: sheets.at(-1), openSheet, openRisk, openDot, closeSheet };
}
