import type { ReactNode } from "react";

import { ERROR_MESSAGES } from "../../lib/errors";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { AppText } from "../common/AppText";
import { DocumentSummary, formatDocumentDetails } from "./DocumentSummary";
import { SavingsBadge } from "./SavingsBadge";

interface LibraryDocumentSummaryProps {
  document: LibraryDocument;
  isFileMissing: boolean;
  children?: ReactNode;
}

export function LibraryDocumentSummary({
  document,
  isFileMissing,
  children,
}: LibraryDocumentSummaryProps) {
  const missingFileText = (
    <AppText variant="caption" color="danger">
      {ERROR_MESSAGES.missing_file}
    </AppText>
  );

  return (
    <DocumentSummary
      fileName={document.fileName}
      details={isFileMissing ? missingFileText : formatDocumentDetails(document)}
      thumbnailUri={isFileMissing ? null : document.thumbnailUri}
      placeholderIcon={isFileMissing ? "alert-circle-outline" : undefined}
    >
      {!isFileMissing && <SavingsBadge document={document} />}
      {children}
    </DocumentSummary>
  );
}
