import { useState } from "react";

import { useExportActions } from "../../hooks/useExportActions";
import type { GeneratedImage } from "../../lib/library/imageRepository";
import { type Action, FloatingToolbar } from "../common/FloatingToolbar";
import { DeleteRecordsSheet } from "../library/DeleteRecordsSheet";

interface ImageToolbarProps {
  image: GeneratedImage;
  isFileMissing?: boolean;
  onReusePrompt: (fields: Pick<GeneratedImage, "prompt" | "aspectRatio">) => void;
}

export function ImageToolbar({ image, isFileMissing, onReusePrompt }: ImageToolbarProps) {
  const { saveImages, shareImages } = useExportActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { prompt, aspectRatio } = image;

  const fileActions: Action[] = [
    { label: "Save to device", icon: "download-outline", onPress: () => saveImages([image]) },
    { label: "Share", icon: "share-outline", onPress: () => shareImages([image]) },
  ];
  const recordActions: Action[] = [
    {
      label: "Reuse prompt",
      icon: "repeat",
      onPress: () => onReusePrompt({ prompt, aspectRatio }),
    },
    {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <FloatingToolbar
        actions={isFileMissing ? recordActions : [...fileActions, ...recordActions]}
      />
      <DeleteRecordsSheet
        kind="images"
        ids={[image.id]}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
