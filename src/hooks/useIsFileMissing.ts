import { useMemo } from "react";

import { useApp } from "./useApp";

export function useIsFileMissing(uri: string): boolean {
  const { fileSystem } = useApp().services;
  return useMemo(() => fileSystem.getFileSize(uri) === null, [fileSystem, uri]);
}
