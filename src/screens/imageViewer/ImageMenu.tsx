import { useState } from "react";

import { AppText } from "../../components/common/AppText";
import { MenuSheet } from "../../components/common/MenuSheet";
import { RoundButton } from "../../components/common/RoundButton";
import { copyPrompt } from "../../components/feedback/copyPrompt";
import { useMakePdf } from "../../hooks/usePdfTools";
import type { GeneratedImage } from "../../lib/library/imageRepository";

export function ImageMenu({ image }: { image: GeneratedImage | undefined }) {
  const [isOpen, setIsOpen] = useState(false);
  const makePdf = useMakePdf();

  return (
    <>
      <RoundButton label="More" icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      {image && (
        <MenuSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          header={<AppText color="textBody">{image.prompt}</AppText>}
          actions={[
            { label: "Copy prompt", icon: "copy-outline", onPress: () => copyPrompt(image.prompt) },
            { label: "Make PDF", icon: "document-text-outline", onPress: () => makePdf([image]) },
          ]}
        />
      )}
    </>
  );
}
