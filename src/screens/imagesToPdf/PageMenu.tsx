import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { MenuSheet } from "../../components/common/MenuSheet";
import { useApp } from "../../hooks/useApp";
import { removePages } from "../../store/conversionDraft";
import { spacing } from "../../styles/theme";
import { listMoveActions } from "./pageMoves";
import { PagePreview } from "./PagePreview";

const PREVIEW_BOUNDS = { width: 132, height: 150 };

interface PageMenuProps {
  pageId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PageMenu({ pageId, ...sheet }: PageMenuProps) {
  const app = useApp();
  const pages = useStore(app.stores.conversionDraft, (draft) => draft.inputs);
  const index = pages.findIndex(({ id }) => id === pageId);
  const page = pages[index];
  if (!page) return null;

  const header = (
    <View style={styles.header}>
      <PagePreview page={page} bounds={PREVIEW_BOUNDS} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">{`Page ${index + 1} of ${pages.length}`}</AppText>
        <AppText variant="caption" color="textCaption" numberOfLines={4}>
          {page.name}
        </AppText>
      </View>
    </View>
  );

  return (
    <MenuSheet
      {...sheet}
      header={header}
      actions={[
        ...listMoveActions(app.stores, index, index === pages.length - 1),
        {
          label: "Remove",
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => removePages(app, [page]),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.screen },
  text: { flex: 1, gap: 2 },
});
