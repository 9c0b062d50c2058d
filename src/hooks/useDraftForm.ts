import { useEffect, useEffectEvent } from "react";
import { type FieldValues, useForm, type UseFormProps } from "react-hook-form";

/** A form that shows a draft's `options.values` and passes each edit to `onEdit`. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: UseFormProps<Values, unknown, Output>,
  onEdit: (values: Values) => void,
) {
  const form = useForm({ ...options, resetOptions: { keepErrors: true, keepIsSubmitted: true } });
  const handleEdit = useEffectEvent(onEdit);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          // The form mutates `values`, so the draft needs a copy.
          if (type === "change") handleEdit({ ...values });
        },
      }),
    [subscribe],
  );

  return form;
}
