import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { MAX_PROMPT_LENGTH, MIN_PROMPT_LENGTH } from "../../../contract/limits";
import { AppText } from "../../components/common/AppText";
import { TextButton } from "../../components/common/TextButton";
import { AppTextInput } from "../../components/forms/AppTextInput";
import { FieldError } from "../../components/forms/FieldError";
import { useApp } from "../../hooks/useApp";
import { useOpenTool } from "../../hooks/useOpenTool";
import { formatCount } from "../../lib/format";
import { loadPromptIntoBuilder } from "../../store/promptDraft";
import { colors, radii } from "../../styles/theme";

/** Has no `maxLength`, which would cut pasted text without a word. */
export function PromptField({ isCompact }: { isCompact: boolean }) {
  const { stores } = useApp();
  const { generatorDraft } = stores;
  const prompt = useStore(generatorDraft, (draft) => draft.prompt);
  const openTool = useOpenTool();
  const { length } = prompt.trim();
  const excessLength = length - MAX_PROMPT_LENGTH;
  const isTooShort = length > 0 && length < MIN_PROMPT_LENGTH;

  function openBuilder() {
    loadPromptIntoBuilder(stores, prompt);
    openTool("/prompt-builder");
  }

  return (
    <>
      <View style={styles.frame}>
        <AppTextInput
          label="Prompt"
          placeholder="Describe what you want to see"
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={prompt}
          onChangeText={(text) => generatorDraft.setState({ prompt: text })}
          style={[styles.input, isCompact && styles.compactInput]}
        />
        <View style={styles.footer}>
          <TextButton label="Open Prompt Builder" icon="color-wand" onPress={openBuilder} />
          <AppText variant="caption" color={excessLength > 0 ? "danger" : "textCaption"} isTabular>
            {isTooShort ? `At least ${MIN_PROMPT_LENGTH}` : `${length} / ${MAX_PROMPT_LENGTH}`}
          </AppText>
        </View>
      </View>
      {excessLength > 0 && (
        <FieldError message={`Shorten your prompt by ${formatCount(excessLength, "character")}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    paddingTop: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
  },
  input: { minHeight: 44, maxHeight: 100 },
  compactInput: { minHeight: 40, maxHeight: 60 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
