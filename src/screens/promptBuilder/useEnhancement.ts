import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { MIN_PROMPT_LENGTH } from "../../../contract/limits";
import { playResultHaptic } from "../../components/feedback/haptics";
import { showErrorToast } from "../../components/feedback/toasts";
import { useApp } from "../../hooks/useApp";
import { getErrorCode, getErrorMessage } from "../../lib/errors";
import { getDescription } from "../../lib/prompt/assemblePrompt";

/** Rewrites the draft's description through the model. */
export function useEnhancement() {
  const { services, stores } = useApp();
  const description = useStore(stores.promptDraft, (draft) => getDescription(draft.fields));
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const text = await services.api.enhancePrompt(description, signal);
      stores.promptDraft.setState({ enhancement: { sourceText: description, text } });
    },
    onSettled(_result, failure, signal) {
      if (signal.aborted) return;
      playResultHaptic(!failure);
      AccessibilityInfo.announceForAccessibility(
        failure ? getErrorMessage(failure) : "Prompt enhanced",
      );
    },
  });

  const cancelEnhancement = useCallback(() => {
    controllerRef.current?.abort();
    reset();
  }, [reset]);

  // An edit or leaving the screen makes the pending rewrite, or its error, obsolete.
  useEffect(() => cancelEnhancement, [description, cancelEnhancement]);

  function startEnhancement() {
    if (description.length < MIN_PROMPT_LENGTH) {
      return showErrorToast(`Write at least ${MIN_PROMPT_LENGTH} characters to enhance`);
    }
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  return {
    isPending,
    errorCode: error && getErrorCode(error),
    startEnhancement,
    cancelEnhancement,
    undoEnhancement: () => stores.promptDraft.setState({ enhancement: null }),
  };
}
