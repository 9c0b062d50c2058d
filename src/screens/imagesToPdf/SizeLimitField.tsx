import { useController } from "react-hook-form";

import { Divider } from "../../components/common/Divider";
import { SwitchRow } from "../../components/forms/SwitchRow";
import { TargetSizeField } from "../../components/forms/TargetSizeField";
import { useIsViewportShort } from "../../hooks/useIsViewportShort";
import { DEFAULT_TARGET_SIZE } from "../../lib/targetSize";
import type { FormControlProps } from "./OptionsForm";

/** Sits in the sheet's footer, so the field that the switch reveals is never scrolled out of view. */
export function SizeLimitField({ control }: FormControlProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "target" });
  const isViewportShort = useIsViewportShort();

  return (
    <>
      {!isViewportShort && <Divider />}
      {!isViewportShort && (
        <SwitchRow
          title="Keep under a size"
          description="For forms with an upload limit"
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? DEFAULT_TARGET_SIZE : null)}
        />
      )}
      {value && (
        <TargetSizeField
          label="The PDF at most"
          value={value}
          onChange={onChange}
          errorMessage={error?.message}
        />
      )}
    </>
  );
}
