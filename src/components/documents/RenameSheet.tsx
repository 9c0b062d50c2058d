import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useApp } from "../../hooks/useApp";
import { getErrorMessage } from "../../lib/errors";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { pdfFileNameSchema, removePdfExtension } from "../../lib/library/fileName";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { showSuccessToast } from "../feedback/toasts";
import { FormTextField } from "../forms/FormTextField";

const renameFormSchema = z.object({ fileName: pdfFileNameSchema });

interface RenameSheetProps {
  document: LibraryDocument;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameSheet({ document, isOpen, onClose }: RenameSheetProps) {
  return (
    <Sheet title="Rename" isOpen={isOpen} onClose={onClose}>
      <RenameForm key={document.id} document={document} onClose={onClose} />
    </Sheet>
  );
}

function RenameForm({ document, onClose }: Omit<RenameSheetProps, "isOpen">) {
  const { library } = useApp();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { fileName: removePdfExtension(document.fileName) },
  });

  const saveName = handleSubmit(async ({ fileName }) => {
    try {
      await library.documents.renameDocument(document.id, fileName);
      onClose();
      showSuccessToast("Document renamed");
    } catch (error) {
      setError("fileName", { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="fileName"
        label="File name"
        suffix=".pdf"
        selectTextOnFocus
        onSubmitEditing={saveName}
      />
      <Button label="Save name" onPress={saveName} />
    </>
  );
}
