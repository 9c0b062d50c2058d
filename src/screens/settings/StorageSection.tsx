import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { Button } from "../../components/common/Button";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { Divider } from "../../components/common/Divider";
import { Icon } from "../../components/common/Icon";
import { ListRow } from "../../components/common/ListRow";
import { Touchable } from "../../components/common/Touchable";
import { showErrorToast, showSuccessToast } from "../../components/feedback/toasts";
import { useApp } from "../../hooks/useApp";
import { useRecordCount } from "../../hooks/useLibraryQueries";
import { getErrorMessage } from "../../lib/errors";
import { formatCount } from "../../lib/format";
import { type AppRuntime, LIBRARY_QUERY_KEY } from "../../store/appRuntime";
import { clearCache, deleteAllData, measureStorage } from "../../store/storage";
import { SettingsSection } from "./SettingsSection";
import { StorageCard } from "./StorageCard";

const USAGE_QUERY_KEY = [LIBRARY_QUERY_KEY, "storageUsage"];

function useStorageMutation(mutate: (app: AppRuntime) => Promise<void>, successMessage: string) {
  const app = useApp();
  return useMutation({
    mutationFn: () => mutate(app),
    onSuccess: () => showSuccessToast(successMessage),
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => app.queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY }),
  });
}

export function StorageSection() {
  const app = useApp();
  const { data: usage } = useQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: () => measureStorage(app),
    staleTime: 0,
  });
  const cacheClearing = useStorageMutation(clearCache, "Cache cleared");
  const dataDeletion = useStorageMutation(deleteAllData, "All data deleted");
  const [isConfirming, setIsConfirming] = useState(false);

  const images = formatCount(useRecordCount("images").data ?? 0, "image");
  const prompts = formatCount(useRecordCount("presets").data ?? 0, "prompt");
  const documents = formatCount(useRecordCount("documents").data ?? 0, "document");

  return (
    <SettingsSection label="Storage">
      <StorageCard usage={usage} />
      <ListRow title="Clear cache" description="Your Library stays as it is">
        <Button
          label="Clear"
          accessibilityLabel="Clear cache"
          variant="secondary"
          layout="compact"
          isDisabled={cacheClearing.isPending}
          onPress={cacheClearing.mutate}
        />
      </ListRow>
      <Divider />
      <Touchable
        label="Delete all data"
        disabled={dataDeletion.isPending}
        onPress={() => setIsConfirming(true)}
      >
        <ListRow
          title="Delete all data"
          titleColor="danger"
          description={dataDeletion.isPending ? "Deleting…" : "Every image, prompt and document"}
        >
          <Icon name="trash-outline" color="danger" />
        </ListRow>
      </Touchable>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete all data?"
        message={`This deletes ${images}, ${prompts} and ${documents} for good, with your drafts and settings. Anything that is still running is cancelled.`}
        confirmLabel="Delete everything"
        onConfirm={dataDeletion.mutate}
      />
    </SettingsSection>
  );
}
