import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Risk } from '../api/types';
import { MAX_RISK_COUNT } from '../config/limits';
import { getTitleKey } from '../utils/riskTitles';
import { formatCount } from '../utils/text';

type RiskContent = Omit<Risk, 'id'>;

export const LIBRARY_FULL_MESSAGE = `A library holds at most ${formatCount(MAX_RISK_COUNT, 'risk')}.`;

interface LibraryDraft {
  risks: Risk[];
  isEdited: boolean;
  /** Takes the stored library's risks, unless the user has already changed the draft. */
  loadRisks: (risks: Risk[]) => void;
  clearDraft: () => void;
  addRisks: (contents: readonly RiskContent[]) => void;
  updateRisk: (risk: Risk) => void;
  deleteRisk: (riskId: string) => void;
  moveRisk: (fromIndex: number, toIndex: number) => void;
}

/** The unsaved risks of the library editor, shared with its risk form and import screens. */
export const useLibraryDraft = create<LibraryDraft>((set) => {
  function editRisks(getRisks: (risks: Risk[]) => Risk[]): void {
    set(({ risks }) => ({ risks: getRisks(risks), isEdited: true }));
  }

  return {
    risks: [],
    isEdited: false,
    loadRisks: (risks) => set((draft) => (draft.isEdited ? draft : { risks })),
    clearDraft: () => set({ risks: [], isEdited: false }),
    addRisks: (contents) =>
      editRisks((risks) => [...risks, ...contents.map((risk) => ({ ...risk, id: randomUUID() }))]),
    updateRisk: (updatedRisk) =>
      editRisks((risks) => risks.map((risk) => (risk.id === updatedRisk.id ? updatedRisk : risk))),
    deleteRisk: (riskId) => editRisks((risks) => risks.filter((risk) => risk.id !== riskId)),
    moveRisk: (fromIndex, toIndex) =>
      editRisks((risks) => {
        const reorderedRisks = [...risks];
        reorderedRisks.splice(toIndex, 0, ...reorderedRisks.splice(fromIndex, 1));
        return reorderedRisks;
      }),
  };
});

interface AddableRisks {
  addableRisks: RiskContent[];
  /** One sentence for each candidate that is left out. */
  warnings: string[];
}

/** Leaves out the `candidates` that repeat a title of `risks`, or that exceed the limit. */
export function selectAddableRisks(
  risks: readonly Risk[],
  candidates: readonly RiskContent[],
): AddableRisks {
  const titleKeys = new Set(risks.map((risk) => getTitleKey(risk.title)));
  const addableRisks = [];
  const warnings = [];

  for (const candidate of candidates) {
    if (titleKeys.has(getTitleKey(candidate.title))) {
      warnings.push(`Skipped “${candidate.title}”. It is already in this library.`);
    } else if (risks.length + addableRisks.length >= MAX_RISK_COUNT) {
      warnings.push(`Skipped “${candidate.title}”. ${LIBRARY_FULL_MESSAGE}`);
    } else {
      addableRisks.push(candidate);
    }
  }
  return { addableRisks, warnings };
}
