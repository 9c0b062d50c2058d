import { useState } from "react";
import { StyleSheet } from "react-native";

import { type Action, FloatingToolbar } from "../../components/common/FloatingToolbar";
import { DeleteRecordsSheet } from "../../components/library/DeleteRecordsSheet";
import { useApp } from "../../hooks/useApp";
import { useExportActions } from "../../hooks/useExportActions";
import type { RecordKind } from "../../hooks/useLibraryQueries";
import { useCompressDocuments, useMakePdf } from "../../hooks/usePdfTools";
import type { Selection } from "./useSelection";

export function SelectionToolbar({ kind, selection }: { kind: RecordKind; selection: Selection }) {
  const { library } = useApp();
  const { saveImages, shareImages, saveDocuments, shareDocuments } = useExportActions();
  const makePdf = useMakePdf();
  const compressDocuments = useCompressDocuments();
  const [deletion, setDeletion] = useState({ ids: [] as string[], isOpen: false });

  const ids = [...(selection.selectedIds ?? [])];
  const loadImages = () => library.images.listByIds(ids);
  const loadDocuments = () => library.documents.listByIds(ids);

  async function handleMakePdf() {
    const images = await loadImages();
    // Pages follow the order in which the images were selected.
    const imagesById = new Map(images.map((image) => [image.id, image]));
    makePdf(ids.flatMap((id) => imagesById.get(id) ?? []));
    selection.endSelection();
  }

  async function handleCompress() {
    compressDocuments(await loadDocuments());
    selection.endSelection();
  }

  const actionsByKind: Record<RecordKind, Action[]> = {
    images: [
      { label: "Save", icon: "download-outline", onPress: () => loadImages().then(saveImages) },
      { label: "Share", icon: "share-outline", onPress: () => loadImages().then(shareImages) },
      { label: "Make PDF", icon: "document-text-outline", onPress: handleMakePdf },
    ],
    presets: [],
    documents: [
      { label: "Save", icon: "folder-outline", onPress: () => loadDocuments().then(saveDocuments) },
      {
        label: "Share",
        icon: "share-outline",
        onPress: () => loadDocuments().then(shareDocuments),
      },
      { label: "Compress", icon: "contract", onPress: handleCompress },
    ],
  };
  const deleteAction: Action = {
    label: "Delete",
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => setDeletion({ ids, isOpen: true }),
  };

  return (
    <>
      {ids.length > 0 && (
        <FloatingToolbar actions={[...actionsByKind[kind], deleteAction]} style={styles.toolbar} />
      )}
      <DeleteRecordsSheet
        {...deletion}
        kind={kind}
        onClose={() => setDeletion({ ...deletion, isOpen: false })}
        onDeleted={selection.endSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: "absolute", bottom: 14 },
});
