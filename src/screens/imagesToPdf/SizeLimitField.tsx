import { useState } from "react";
import { useController } from "react-hook-form";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SwitchRow } from "../../components/forms/SwitchRow";
import { TargetSizeField } from "../../components/forms/TargetSizeField";
import { useIsViewportShort } from "../../hooks/useIsViewportShort";
import { DEFAULT_TARGET_SIZE } from "../../lib/targetSize";
import type { OptionsFormProps } from "./OptionsForm";

/** Sits in the sheet's footer, so the field that the switch reveals is never scrolled out of view. */
export function SizeLimitField({ control }: OptionsFormProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "target" });
  const isViewportShort = useIsViewportShort();
  const [isFocused, setIsFocused] = useState(false);
  const isTypingElsewhere = useKeyboardState((state) => state.isVisible) && !isFocused;

  function toggleLimit(isOn: boolean) {
    setIsFocused(false);
    onChange(isOn ? DEFAULT_TARGET_SIZE : null);
  }

  if (isTypingElsewhere) return null;
  return (
    <>
      {!isViewportShort && (
        <SwitchRow
          title="Keep under a size"
          description="For forms with an upload limit"
          value={value !== null}
          onChange={toggleLimit}
        />
      )}
      {value && (
        <TargetSizeField
          label="The PDF at most"
          value={value}
          onChange={onChange}
          onFocusChange={setIsFocused}
          errorMessage={error?.message}
        />
      )}
    </>
  );
}
