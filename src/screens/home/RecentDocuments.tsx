import { router } from "expo-router";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "../../components/common/Divider";
import { SectionLabel } from "../../components/common/SectionLabel";
import { TextButton } from "../../components/common/TextButton";
import { DocumentMenu, type DocumentMenuState } from "../../components/documents/DocumentMenu";
import { DocumentRow } from "../../components/documents/DocumentRow";
import { DocumentSummary } from "../../components/documents/DocumentSummary";
import { Skeleton } from "../../components/feedback/Skeleton";
import { useRecordPages } from "../../hooks/useLibraryQueries";
import { colors, radii, sizes, spacing } from "../../styles/theme";

const RECENT_DOCUMENT_COUNT = 4;

export function RecentDocuments() {
  const documents = useRecordPages("documents").data?.slice(0, RECENT_DOCUMENT_COUNT);
  const [menu, setMenu] = useState<DocumentMenuState>();

  return (
    <View>
      <SectionLabel
        label="Recent documents"
        style={styles.label}
        accessory={
          !!documents?.length && (
            <TextButton
              label="See all"
              onPress={() => router.navigate("/library?segment=documents")}
            />
          )
        }
      />
      {!documents && <Skeleton style={styles.skeleton} />}
      {documents?.length === 0 && (
        <View style={styles.empty}>
          <DocumentSummary
            fileName="Nothing here yet"
            details="PDFs that you make or compress are kept here, ready to share."
            thumbnailUri={null}
          />
        </View>
      )}
      {documents?.map((document, index) => (
        <Fragment key={document.id}>
          {index > 0 && <Divider />}
          <DocumentRow
            document={document}
            onOpenMenu={() => setMenu({ document, sheet: "menu" })}
          />
        </Fragment>
      ))}
      {menu && <DocumentMenu {...menu} onChange={setMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.touchTarget },
  skeleton: { height: 76 },
  empty: {
    padding: spacing.screen,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
});
