import { useState } from 'react';
import { useStore } from 'zustand';
import { useMutation } from './useMutation';
import { useWorkspace } from './useStores';

/**
 * Form state whose edits are persisted as the draft `draftName`, so they survive a reload or an
 * expired session. `validate(values)` returns `{ field: message }`. `onSubmit(api, values)` may
 * return false to keep the form open; any other result clears the draft and goes to `onSuccess`.
 */
export function useForm({ draftName, initialValues, validate, onSubmit, onSuccess }) {
  const { drafts } = useWorkspace();
  const draft = useStore(drafts, (state) => state[draftName]);
  const [errors, setErrors] = useState({});
  const values = { ...initialValues, ...draft };

  const discardDraft = () => drafts.setValue(draftName, undefined);

  function setValue(field, value) {
    drafts.setValue(draftName, { ...drafts.getState()[draftName], [field]: value });
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function showFieldErrors({ fields }) {
    const hasFields = Boolean(fields) && Object.keys(fields).every((field) => field in values);
    if (hasFields) setErrors(fields);
    return hasFields;
  }

  const mutation = useMutation(async (api) => {
    const validationErrors = validate(values);
    setErrors(validationErrors);
    if (Object.values(validationErrors).some(Boolean)) return;

    const result = await onSubmit(api, values, { setValue, setErrors });
    if (result === false) return;
    onSuccess?.(result);
    discardDraft();
  }, showFieldErrors);

  return {
    values,
    isDirty: Object.keys(values).some((field) => values[field] !== initialValues[field]),
    isSubmitting: mutation.isPending,
    submit: () => mutation.run(),
    discardDraft,
    getFieldProps: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => setValue(field, value),
    }),
  };
}
