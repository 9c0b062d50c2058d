import { useQuery } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Skeleton } from "../../components/feedback/Skeleton";
import { useApp } from "../../hooks/useApp";
import { formatBytes } from "../../lib/format";
import { runPdfTask } from "../../lib/jobs/pdfTask";
import { estimatePdfBytes } from "../../lib/pdf/convert/estimateSize";
import { hasFile, isLoading } from "../../store/draftInputs";

/** The estimate comes from sample pages, so further digits would be noise. */
const SIGNIFICANT_DIGIT_COUNT = 2;

export function SizeEstimate() {
  const { services, stores } = useApp();
  const { inputs: pages, settings } = useStore(stores.conversionDraft);
  const { pageSize, orientation, margin, quality } = settings;
  const request = {
    images: pages.filter(hasFile).map(({ file, rotation }) => ({
      uri: services.fileSystem.getDocumentUri(file.path),
      rotation,
    })),
    options: { pageSize, orientation, margin, quality },
    targetBytes: null,
  };

  const estimate = useQuery({
    queryKey: ["pdfSizeEstimate", request],
    queryFn: ({ signal }) =>
      runPdfTask(services, (context) => estimatePdfBytes(services, context, request), signal),
    enabled: request.images.length > 0 && !pages.some(isLoading),
    staleTime: Infinity,
  });

  if (estimate.isError || request.images.length === 0) return null;
  if (estimate.isPending) return <Skeleton style={styles.skeleton} />;
  return (
    <AppText variant="badge" color="textCaption" aria-live="polite">
      {`About ${formatBytes(Number(estimate.data.toPrecision(SIGNIFICANT_DIGIT_COUNT)))}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 80, height: 12 },
});
