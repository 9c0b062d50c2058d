import { Linking } from "react-native";

import { Button } from "../../components/common/Button";
import { IconTile } from "../../components/common/Icon";
import { TextButton } from "../../components/common/TextButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import type { ImageSource } from "../../services/device";

const SOURCE_TEXTS = {
  photos: {
    icon: "images-outline",
    title: "Allow access to your photos",
    message:
      "Sparkfold needs it to add the pictures that you choose. They are processed on this phone.",
    actionLabel: "Choose photos",
  },
  camera: {
    icon: "camera-outline",
    title: "Allow access to your camera",
    message: "Sparkfold needs it to photograph your pages. They are processed on this phone.",
    actionLabel: "Use the camera",
  },
} as const;

interface PermissionDeniedProps {
  source: ImageSource;
  onPick: (source: ImageSource) => void;
  onDismiss: () => void;
}

export function PermissionDenied({ source, onPick, onDismiss }: PermissionDeniedProps) {
  const { icon, title, message } = SOURCE_TEXTS[source];
  const otherSource = source === "photos" ? "camera" : "photos";

  async function openSettings() {
    await Linking.openSettings();
    onDismiss();
  }

  return (
    <EmptyState
      image={<IconTile name={icon} color="sky" size={76} />}
      title={title}
      message={message}
    >
      <Button label="Settings" icon="settings-outline" onPress={openSettings} />
      <Button
        label={SOURCE_TEXTS[otherSource].actionLabel}
        icon={SOURCE_TEXTS[otherSource].icon}
        variant="secondary"
        onPress={() => onPick(otherSource)}
      />
      <TextButton label="Not now" color="textCaption" onPress={onDismiss} />
    </EmptyState>
  );
}
