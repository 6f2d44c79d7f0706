import { useState } from 'react';
import { useStore } from 'zustand';
import { useMutation } from './useMutation';
import { useWorkspace } from './useStores';

/**
 * Form state whose edits are persisted as a draft, so they survive a reload or an expired session.
 *
 *   draftName   the draft's storage key
 *   validate    (values) => { field: message }
 *   onSubmit    (api, values, { setValue, setErrors }) => false to keep the draft, or any result
 *   onSuccess   receives that result
 *   isQueued    true if onSubmit only adds to the write queue, and so must not wait for the server
 */
export function useForm({ draftName, initialValues, validate, onSubmit, onSuccess, isQueued }) {
  const { api, drafts } = useWorkspace();
  const draft = useStore(drafts, (state) => state[draftName]);
  const [errors, setErrors] = useState({});
  const values = { ...initialValues, ...draft };
  const isDirty = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const [isRestored, setIsRestored] = useState(isDirty);

  function discardDraft() {
    drafts.setValue(draftName, undefined);
    setErrors({});
    setIsRestored(false);
  }

  function setValue(field, value) {
    drafts.setValue(draftName, { ...drafts.getState()[draftName], [field]: value });
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function checkValues() {
    const validationErrors = validate(values);
    setErrors(validationErrors);
    return !Object.values(validationErrors).some(Boolean);
  }

  async function saveValues() {
    if (!checkValues()) return;
    const result = await onSubmit(api, values, { setValue, setErrors });
    if (result === false) return;
    onSuccess?.(result);
    discardDraft();
  }

  function showFieldErrors({ fields }) {
    const hasFields = Boolean(fields) && Object.keys(fields).every((field) => field in values);
    if (hasFields) setErrors(fields);
    return hasFields;
  }

  const mutation = useMutation(saveValues, showFieldErrors);

  return {
    values,
    isDirty,
    /** True if the form opened with unsaved edits from an earlier visit. */
    isRestored,
    isSubmitting: mutation.isPending,
    submit: () => (isQueued ? saveValues() : checkValues() && mutation.run()),
    discardDraft,
    getFieldProps: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => setValue(field, value),
    }),
  };
}
