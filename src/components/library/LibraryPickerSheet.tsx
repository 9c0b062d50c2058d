import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { type LibraryRecords, useRecordPages } from "../../hooks/useLibraryQueries";
import { getErrorCode } from "../../lib/errors";
import { formatCount } from "../../lib/format";
import { colors, spacing } from "../../styles/theme";
import { Button } from "../common/Button";
import { IconTile } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { ErrorBanner } from "../feedback/Banner";
import { EmptyState } from "../feedback/EmptyState";
import { showErrorToast } from "../feedback/toasts";
import { SearchField } from "../forms/SearchField";

const LAYOUTS = {
  images: {
    noun: "image",
    columnCount: 3,
    icon: "images-outline",
    emptyMessage: "The images that you generate appear here.",
  },
  documents: {
    noun: "PDF",
    columnCount: 1,
    icon: "documents-outline",
    emptyMessage: "The PDFs that you make or compress appear here.",
  },
} as const;

type PickableKind = keyof typeof LAYOUTS;

interface RecordPickerProps<Kind extends PickableKind> {
  kind: Kind;
  maxCount: number;
  /** Shown when the user selects more than `maxCount` records. */
  limitMessage: string;
  renderRecord: (
    record: LibraryRecords[Kind],
    isSelected: boolean,
    onToggle: () => void,
  ) => ReactElement;
  /** Receives the records in the order that they were selected. */
  onAdd: (records: LibraryRecords[Kind][]) => void;
  onClose: () => void;
}

export function LibraryPickerSheet<Kind extends PickableKind>(
  props: RecordPickerProps<Kind> & { isOpen: boolean },
) {
  return (
    <Sheet hasList title="Add from your Library" isOpen={props.isOpen} onClose={props.onClose}>
      <RecordPicker {...props} />
    </Sheet>
  );
}

function RecordPicker<Kind extends PickableKind>({
  kind,
  maxCount,
  limitMessage,
  renderRecord,
  onAdd,
  onClose,
}: RecordPickerProps<Kind>) {
  const { noun, columnCount, icon, emptyMessage } = LAYOUTS[kind];
  const [query, setQuery] = useState("");
  const [selectedRecords, setSelectedRecords] = useState<LibraryRecords[Kind][]>([]);
  const {
    data: records,
    error,
    isPlaceholderData,
    refetch,
    fetchNextPage,
  } = useRecordPages(kind, query);
  const isSelected = (id: string) => selectedRecords.some((record) => record.id === id);

  function toggleRecord(record: LibraryRecords[Kind]) {
    const otherRecords = selectedRecords.filter(({ id }) => id !== record.id);
    if (isSelected(record.id)) setSelectedRecords(otherRecords);
    else if (selectedRecords.length < maxCount) setSelectedRecords([...selectedRecords, record]);
    else showErrorToast(limitMessage);
  }

  function addSelection() {
    onClose();
    onAdd(selectedRecords);
  }

  if (records?.length === 0 && query === "" && !isPlaceholderData) {
    return (
      <EmptyState
        image={<IconTile name={icon} size={76} />}
        title={`No ${noun}s yet`}
        message={emptyMessage}
      >
        <Button label="Go back" variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }

  return (
    <>
      <SearchField
        label={`Search ${noun}s`}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {error && (
        <ErrorBanner errorCode={getErrorCode(error)} onRetry={refetch} style={styles.control} />
      )}
      {records?.length === 0 ? (
        <EmptyState
          image={<IconTile name="search" size={56} />}
          title="No results"
          message={`No ${noun} matches “${query}”.`}
        >
          <Button label="Clear search" variant="secondary" onPress={() => setQuery("")} />
        </EmptyState>
      ) : (
        <FlashList
          data={records}
          numColumns={columnCount}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) =>
            renderRecord(item, isSelected(item.id), () => toggleRecord(item))
          }
          onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      <Button
        label={
          selectedRecords.length > 0 ? `Add ${formatCount(selectedRecords.length, noun)}` : "Add"
        }
        isDisabled={selectedRecords.length === 0}
        onPress={addSelection}
        style={styles.control}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.small,
    backgroundColor: colors.inputBackground,
  },
  list: { paddingHorizontal: spacing.screen - 3 },
  control: { marginHorizontal: spacing.screen, marginTop: spacing.medium },
});
