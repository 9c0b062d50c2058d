import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/forms/SearchField";
import { UnderlineTabs } from "../../components/navigation/UnderlineTabs";
import { useRecordCount } from "../../hooks/useLibraryQueries";
import { spacing } from "../../styles/theme";
import { DocumentList } from "./DocumentList";
import { EmptySegment, NoSearchResults } from "./EmptySegment";
import { ImageGrid } from "./ImageGrid";
import { LibraryHeader } from "./LibraryHeader";
import { PresetList } from "./PresetList";
import { SelectionToolbar } from "./SelectionToolbar";
import { useSelection } from "./useSelection";

const SEGMENTS = [
  { value: "images", label: "Images", searchLabel: "Search by prompt", List: ImageGrid },
  { value: "presets", label: "Prompts", searchLabel: "Search prompts", List: PresetList },
  { value: "documents", label: "Documents", searchLabel: "Search documents", List: DocumentList },
] as const;

export function LibraryScreen() {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const {
    value: kind,
    searchLabel,
    List,
  } = SEGMENTS.find(({ value }) => value === segment) ?? SEGMENTS[0];
  const counts = {
    images: useRecordCount("images").data,
    presets: useRecordCount("presets").data,
    documents: useRecordCount("documents").data,
  };

  const [search, setSearch] = useState({ kind, text: "" });
  const setSearchText = (text: string) => setSearch({ kind, text });
  if (search.kind !== kind || (counts[kind] === 0 && search.text !== "")) setSearchText("");

  const query = useDeferredValue(search.text.trim());
  const matchCount = useRecordCount(kind, query).data;
  const selection = useSelection(`${kind}:${query}`);

  return (
    <Screen
      header={
        <LibraryHeader kind={kind} query={query} matchCount={matchCount} selection={selection} />
      }
    >
      <UnderlineTabs
        options={SEGMENTS.map(({ value, label }) => ({ value, label, count: counts[value] }))}
        value={kind}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {counts[kind] === 0 ? (
        <EmptySegment kind={kind} />
      ) : (
        <>
          <SearchField
            label={searchLabel}
            value={search.text}
            onChangeText={setSearchText}
            style={styles.search}
          />
          {matchCount === 0 ? (
            <NoSearchResults query={query} onClear={() => setSearchText("")} />
          ) : (
            <List query={query} selection={selection} />
          )}
        </>
      )}
      <SelectionToolbar kind={kind} selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginTop: spacing.large, marginBottom: 4 },
});
