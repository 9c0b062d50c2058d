import { useEffect, useEffectEvent, useState } from "react";

import { showErrorToast } from "../../components/feedback/toasts";
import { useApp } from "../../hooks/useApp";
import { useFilePicker } from "../../hooks/useFilePicker";
import { addPagesWithinLimit, PAGE_LIMIT_MESSAGE } from "../../hooks/usePdfTools";
import type { ImageSource } from "../../services/device";

/** Requests permission, opens the photo picker or the camera, and adds the result to the draft. */
export function useImagePicker(remainingCount: number) {
  const app = useApp();
  const { imagePicker } = app.services;
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const runPicker = useFilePicker((files) => addPagesWithinLimit(app, files));

  const addPendingPhotos = useEffectEvent(() => runPicker(() => imagePicker.getPendingPhotos()));
  useEffect(() => void addPendingPhotos(), []);

  function pickImages(source: ImageSource) {
    if (remainingCount === 0) return showErrorToast(PAGE_LIMIT_MESSAGE);
    void runPicker(async () => {
      const isGranted = await imagePicker.requestPermission(source);
      setDeniedSource(isGranted ? null : source);
      if (!isGranted) return [];
      return source === "photos" ? imagePicker.pickPhotos(remainingCount) : imagePicker.takePhoto();
    });
  }

  return { pickImages, deniedSource, dismissDenial: () => setDeniedSource(null) };
}
