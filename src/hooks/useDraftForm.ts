import { useEffect, useEffectEvent, useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormProps } from "react-hook-form";

/** A form that passes each edit to `onEdit`, and resets when `draftValues` change in another way. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftValues: Values & DefaultValues<Values>,
  onEdit: (values: Values) => void,
  options: UseFormProps<Values, unknown, Output>,
) {
  const form = useForm({ ...options, defaultValues: draftValues });
  const { subscribe, reset } = form;
  const shownValuesRef = useRef<Values>(draftValues);
  const handleEdit = useEffectEvent(onEdit);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type !== "change") return;
          // The form mutates `values`, so the draft needs a copy.
          shownValuesRef.current = { ...values };
          handleEdit(shownValuesRef.current);
        },
      }),
    [subscribe],
  );

  // The `values` option would also reset after each edit, which discards that edit's validation.
  useEffect(() => {
    if (draftValues === shownValuesRef.current) return;
    shownValuesRef.current = draftValues;
    reset(draftValues);
  }, [draftValues, reset]);

  return form;
}
