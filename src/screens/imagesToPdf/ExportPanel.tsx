import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { BottomPanel } from "../../components/common/BottomPanel";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { Banner, ErrorBanner } from "../../components/feedback/Banner";
import { useApp } from "../../hooks/useApp";
import { useJobField } from "../../hooks/useJobField";
import { isActiveState } from "../../lib/jobs/jobStates";
import { removePdfExtension } from "../../lib/library/fileName";
import { abbreviateName } from "../../lib/text";
import { startConversion } from "../../store/conversionActions";
import { type ConversionPage, removePages } from "../../store/conversionDraft";
import { sizes, spacing } from "../../styles/theme";
import { formatOptions } from "./optionLabels";

/** What will be exported, the progress of the export, and whatever prevents it. */
export function ExportPanel({ onOpenOptions }: { onOpenOptions: () => void }) {
  const app = useApp();
  const { inputs: pages, settings, jobId } = useStore(app.stores.conversionDraft);
  const jobState = useJobField(jobId, "state");
  const progress = useJobField(jobId, "progress");
  const errorCode = useJobField(jobId, "errorCode");
  const isExporting = isActiveState(jobState);
  const failedPages = pages.filter((page) => page.errorCode);

  function getDetails() {
    if (!isExporting) return formatOptions(settings);
    if (jobState === "queued") return "Waiting to start";
    return progress?.page
      ? `Exporting · page ${progress.page.number} of ${progress.page.count}`
      : "Exporting";
  }

  const fileName = `${removePdfExtension(settings.fileName.trim())}.pdf`;
  const details = getDetails();
  return (
    <BottomPanel style={styles.panel}>
      <FailedPagesBanner pages={failedPages} />
      {errorCode && failedPages.length === 0 && (
        <ErrorBanner errorCode={errorCode} onRetry={() => startConversion(app)} />
      )}
      <Touchable
        label={`${fileName}, ${details}`}
        disabled={isExporting}
        onPress={onOpenOptions}
        style={styles.summary}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="caption" color="textCaption" isTabular={isExporting}>
            {details}
          </AppText>
        </View>
        {isExporting ? (
          <AppText variant="label" isTabular>{`${progress?.percent}%`}</AppText>
        ) : (
          <Icon name="chevron-up" />
        )}
      </Touchable>
    </BottomPanel>
  );
}

function FailedPagesBanner({ pages }: { pages: ConversionPage[] }) {
  const app = useApp();
  const [firstPage] = pages;
  if (!firstPage) return null;

  const name = `“${abbreviateName(firstPage.name)}”`;
  const subject = pages.length === 1 ? name : `${name} and ${pages.length - 1} more`;
  const isStorageFull = firstPage.errorCode === "storage_full";
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={
        isStorageFull ? `Your phone has no storage left for ${subject}` : `${subject} can't be read`
      }
      action={{ label: "Remove", icon: "trash-outline", onPress: () => removePages(app, pages) }}
    />
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.large },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  text: { flex: 1 },
});
