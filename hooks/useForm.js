import mapKeys from 'lodash/mapKeys';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useMutation } from './useMutation';
import { useWorkspace } from './useStores';

/**
 * Form state whose edits are persisted as a draft, so they survive a reload or an expired session.
 *
 *   draftName   the draft's storage key
 *   validate    (values) => { field: message }
 *   onSubmit    (api, values, { updateValue, setErrors }) => false to keep the draft, or any result
 *   onSuccess   receives that result
 *   isQueued    true if onSubmit only adds to the write queue, and so must not wait for the server
 *   fieldNames  maps an API field to the form field that shows its error, where the names differ
 *   persistsAll true to keep unedited fields in the draft too, because their initial values vary
 */
export function useForm({
  draftName,
  initialValues,
  validate,
  onSubmit,
  onSuccess,
  isQueued,
  fieldNames,
  persistsAll,
}) {
  const { api, drafts } = useWorkspace();
  const draft = useStore(drafts, (state) => state[draftName]);
  const [errors, setErrors] = useState({});
  const values = { ...initialValues, ...draft };
  const isDirty = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const [isRestored, setIsRestored] = useState(isDirty);
  const editCountRef = useRef(0);

  function discardDraft() {
    drafts.setValue(draftName, undefined);
    setErrors({});
    setIsRestored(false);
  }

  function updateValue(field, getNewValue) {
    const currentDraft = drafts.getState()[draftName] ?? (persistsAll ? initialValues : {});
    drafts.setValue(draftName, { ...currentDraft, [field]: getNewValue(currentDraft[field]) });
  }

  function handleEdit(field, value) {
    editCountRef.current += 1;
    updateValue(field, () => value);
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function checkValues() {
    const validationErrors = validate(values);
    setErrors(validationErrors);
    return !Object.values(validationErrors).some(Boolean);
  }

  async function saveValues() {
    if (!checkValues()) return;
    const editCount = editCountRef.current;
    const result = await onSubmit(api, values, { updateValue, setErrors });
    if (result === false) return;
    onSuccess?.(result);
    // Text that was typed during the request has not been saved.
    if (editCountRef.current === editCount) discardDraft();
  }

  function showFieldErrors(error) {
    const fields = mapKeys(error.fields, (message, name) => fieldNames?.[name] ?? name);
    const hasFields =
      Boolean(error.fields) && Object.keys(fields).every((field) => field in values);
    if (hasFields) setErrors(fields);
    return hasFields;
  }

  const mutation = useMutation(saveValues, { handleError: showFieldErrors });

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
      onChange: (value) => handleEdit(field, value),
    }),
  };
}
