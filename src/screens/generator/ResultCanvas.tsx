import { router } from "expo-router";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { showSuccessToast } from "../../components/feedback/toasts";
import { AppImage } from "../../components/images/AppImage";
import { ImageToolbar } from "../../components/images/ImageToolbar";
import { useApp } from "../../hooks/useApp";
import { useJobImages } from "../../hooks/useLibraryQueries";
import type { GeneratedImage } from "../../lib/library/imageRepository";
import { colors, radii } from "../../styles/theme";
import { EmptyCanvas } from "./EmptyCanvas";
import { TileGrid } from "./TileGrid";

export function ResultCanvas({ jobId, requestedCount }: { jobId: string; requestedCount: number }) {
  const { generatorDraft } = useApp().stores;
  const { data: job } = useJobImages(jobId);
  const [selectedId, setSelectedId] = useState<string>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!job) return null;

  const { images, receivedCount } = job;
  const selectedImage = images.find((image) => image.id === selectedId) ?? images[0];
  if (!selectedImage) return <EmptyCanvas />;

  function handleImagePress(image: GeneratedImage) {
    Keyboard.dismiss();
    if (image === selectedImage)
      router.navigate({ pathname: "/images/[id]", params: { id: image.id, jobId } });
    else setSelectedId(image.id);
  }

  return (
    <>
      <TileGrid
        tileCount={images.length}
        aspectRatio={selectedImage.width / selectedImage.height}
        renderTiles={(size) =>
          images.map((image, index) => (
            <Touchable
              key={image.id}
              label={`Result ${index + 1} of ${images.length}`}
              accessibilityHint={
                image === selectedImage ? "Opens full screen" : "Selects the image"
              }
              aria-selected={image === selectedImage}
              onPress={() => handleImagePress(image)}
            >
              <AppImage
                source={images.length === 1 ? image.fileUri : image.thumbnailUri}
                style={[styles.image, size]}
              />
              {image === selectedImage && images.length > 1 && <View style={styles.outline} />}
            </Touchable>
          ))
        }
      />
      {receivedCount < requestedCount && (
        <AppText role="alert" variant="caption" color="primary" isCentered>
          Only {receivedCount} of {requestedCount} images arrived
        </AppText>
      )}
      {!isKeyboardVisible && (
        <ImageToolbar
          image={selectedImage}
          onReusePrompt={(fields) => {
            generatorDraft.setState(fields);
            showSuccessToast("Prompt and ratio filled in");
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.row, backgroundColor: colors.surface },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.row,
  },
});
