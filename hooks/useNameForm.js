import { getTextError, TEXT_RULES } from '../domain/text';
import { useForm } from './useForm';
import { useCurrentUser, useStores } from './useStores';

/** The form that sets the current user's `displayName`. */
export function useNameForm(onSuccess) {
  const { session } = useStores();
  return useForm({
    draftName: 'displayName',
    initialValues: { displayName: useCurrentUser().displayName },
    validate: ({ displayName }) => ({
      displayName: getTextError(TEXT_RULES.displayName, displayName),
    }),
    onSubmit: (api, values) => api.updateMe(values).then(session.updateUser),
    onSuccess,
  });
}
