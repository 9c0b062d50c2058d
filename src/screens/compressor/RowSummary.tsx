import type { ReactNode } from "react";

import type { IconName } from "../../components/common/Icon";
import { DocumentSummary } from "../../components/documents/DocumentSummary";
import { useApp } from "../../hooks/useApp";
import type { CompressionRow } from "../../store/compressionDraft";

interface RowSummaryProps {
  row: CompressionRow;
  details: ReactNode;
  children: ReactNode;
}

function getPlaceholderIcon({ file, errorCode }: CompressionRow): IconName | undefined {
  if (errorCode) return errorCode === "encrypted" ? "lock-closed" : "alert-circle-outline";
  return file ? undefined : "hourglass-outline";
}

export function RowSummary({ row, ...summaryProps }: RowSummaryProps) {
  const { fileSystem } = useApp().services;
  const thumbnailPath = row.file?.thumbnailPath;
  return (
    <DocumentSummary
      {...summaryProps}
      fileName={row.name}
      thumbnailUri={thumbnailPath ? fileSystem.getDocumentUri(thumbnailPath) : null}
      placeholderIcon={getPlaceholderIcon(row)}
    />
  );
}
