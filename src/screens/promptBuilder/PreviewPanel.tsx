import { Fragment } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_PROMPT_LENGTH } from "../../../contract/limits";
import { AppText } from "../../components/common/AppText";
import { BottomPanel } from "../../components/common/BottomPanel";
import { TextButton } from "../../components/common/TextButton";
import { ErrorBanner } from "../../components/feedback/Banner";
import { Note } from "../../components/feedback/Note";
import { Skeleton } from "../../components/feedback/Skeleton";
import { FIELD_COLORS } from "../../components/prompts/fieldColors";
import { useIsOnline } from "../../hooks/useApp";
import { useIsViewportShort } from "../../hooks/useIsViewportShort";
import { type AssembledPrompt, PART_SEPARATOR } from "../../lib/prompt/assemblePrompt";
import { colors, spacing } from "../../styles/theme";
import { useEnhancement } from "./useEnhancement";

/** Longer text scrolls, so that the form keeps most of the window. */
const MAX_TEXT_HEIGHT_RATIO = 0.14;

interface PreviewPanelProps {
  prompt: AssembledPrompt;
  /** Wraps `action` so that it runs only when the subject is valid. */
  requireSubject: (action: () => void) => () => void;
}

export function PreviewPanel({ prompt, requireSubject }: PreviewPanelProps) {
  const isOnline = useIsOnline();
  const isViewportShort = useIsViewportShort();
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_RATIO;
  const { isPending, errorCode, startEnhancement, cancelEnhancement, undoEnhancement } =
    useEnhancement();

  function renderAction() {
    if (isPending) return <TextButton label="Cancel" icon="stop" onPress={cancelEnhancement} />;
    if (prompt.isEnhanced) {
      return <TextButton label="Undo" icon="arrow-undo" onPress={undoEnhancement} />;
    }
    return (
      <TextButton
        label="Enhance with AI"
        icon="sparkles"
        isDisabled={!isOnline}
        onPress={requireSubject(startEnhancement)}
      />
    );
  }

  if (isViewportShort) return null;
  return (
    <BottomPanel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="overline" color="textCaption" isTabular style={styles.title}>
          {isPending ? "Enhancing…" : `Preview · ${prompt.text.length}/${MAX_PROMPT_LENGTH}`}
        </AppText>
        {renderAction()}
      </View>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
        <PromptText parts={prompt.parts} />
      </ScrollView>
      {isPending && (
        <View accessible role="progressbar" aria-label="Enhancing your prompt">
          <Skeleton style={styles.progress} />
        </View>
      )}
      {prompt.isTruncated && (
        <Note
          icon="warning"
          color="primary"
          text="Cut to fit 1,000 characters. Negative terms stay."
        />
      )}
      {prompt.isEnhanced && (
        <Note icon="sparkles" text="Rewritten by AI. Editing restores your words." />
      )}
      {!isOnline && !prompt.isEnhanced && (
        <Note icon="cloud-offline-outline" text="You're offline. Enhance needs a connection." />
      )}
      {errorCode && isOnline && <ErrorBanner errorCode={errorCode} onRetry={startEnhancement} />}
    </BottomPanel>
  );
}

function PromptText({ parts }: Pick<AssembledPrompt, "parts">) {
  if (parts.length === 0) {
    return (
      <AppText color="textCaption">
        Your prompt takes shape here. Start with a subject, or roll the dice.
      </AppText>
    );
  }
  return (
    <AppText>
      {parts.map(({ field, text }, index) => (
        <Fragment key={field}>
          {index > 0 && PART_SEPARATOR}
          <AppText color={FIELD_COLORS[field]}>{text}</AppText>
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.small, paddingTop: 2, paddingHorizontal: spacing.screen },
  header: { flexDirection: "row", alignItems: "center", marginBottom: -spacing.small },
  title: { flex: 1 },
  progress: { height: 4, backgroundColor: colors.primary },
});
