import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useBackHandler } from "../../hooks/useBackHandler";

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select state. It ends when `scope`, which identifies the visible list, changes. */
export function useSelection(scope: string) {
  const [state, setState] = useState<{ scope: string; ids: ReadonlySet<string> } | null>(null);
  if (state && state.scope !== scope) setState(null);

  const selectIds = (ids: Iterable<string>) => setState({ scope, ids: new Set(ids) });
  const endSelection = () => setState(null);
  useBackHandler(useIsFocused() && state !== null, endSelection);

  return {
    /** Undefined outside multi-select. */
    selectedIds: state?.ids,
    selectIds,
    endSelection,
    /** Starts multi-select if it is not active. */
    toggleId(id: string) {
      const ids = new Set(state?.ids);
      if (!ids.delete(id)) ids.add(id);
      selectIds(ids);
    },
  };
}
