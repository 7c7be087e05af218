import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open, and returns the function that counts it as closed. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
