import { useState } from "react";
import { StyleSheet } from "react-native";

import { Divider } from "../../components/common/Divider";
import { DocumentMenu, type DocumentMenuState } from "../../components/documents/DocumentMenu";
import { DocumentRow } from "../../components/documents/DocumentRow";
import { useRecordPages } from "../../hooks/useLibraryQueries";
import { RecordList, type SegmentListProps } from "./RecordList";

export function DocumentList({ query, selection }: SegmentListProps) {
  const pages = useRecordPages("documents", query);
  const [menu, setMenu] = useState<DocumentMenuState>();

  return (
    <>
      <RecordList
        pages={pages}
        data={pages.data}
        skeletonStyle={styles.skeleton}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: document }) => (
          <DocumentRow
            document={document}
            isSelected={selection.selectedIds?.has(document.id)}
            onToggle={() => selection.toggleId(document.id)}
            onOpenMenu={() => setMenu({ document, sheet: "menu" })}
          />
        )}
      />
      {menu && <DocumentMenu {...menu} onChange={setMenu} />}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: "100%", height: 72 },
});
