import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { getDisplayName } from '../../domain/users';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useFeedback } from '../../hooks/useStores';
import { getAddressListError, submitAddresses } from '../../utils/addressList';

const buildReusedAddressDialog = (previousUser) => ({
  icon: 'person-outline',
  title: 'Someone new, or the same person?',
  message: `${previousUser.email} belonged to ${getDisplayName(previousUser)}. Someone new sees nothing of that account. The same person gets their notes back.`,
  choices: [
    { label: 'Someone new', isSamePerson: false },
    { label: 'The same person', isSamePerson: true, variant: 'secondary' },
  ],
});

export function AddPeople() {
  const feedback = useFeedback();

  async function addPerson(api, users, { email, name }) {
    const accounts = users.filter((user) => user.email === email);
    const previousUser = accounts.every(({ active }) => !active) && accounts.at(-1);
    if (previousUser) {
      const choice = await feedback.showDialog(buildReusedAddressDialog(previousUser));
      if (!choice) return false;
      if (choice.isSamePerson) return api.setUserActive(previousUser.id, true);
    }
    return api.createUser({ email, displayName: name || undefined });
  }

  async function addPeople(api, { addresses }, formControls) {
    const { users } = await api.getTeam();
    return submitAddresses(addresses, formControls, (person) => addPerson(api, users, person));
  }

  const form = useForm({
    draftName: 'addPeople',
    initialValues: { addresses: '' },
    validate: ({ addresses }) => ({ addresses: getAddressListError(addresses) }),
    onSubmit: addPeople,
    onSuccess: useCloseRoute(),
  });

  return (
    <FormSheet
      title="Add people"
      subtitle="Each person gets a welcome email that says how to sign in."
      submitLabel="Add"
      form={form}
    >
      <TextField
        label="Email addresses"
        hint="One on each line, with or without a name. You can paste a list."
        placeholder="Sam Lee <sam@example.org>"
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        className="!min-h-32"
        {...form.getFieldProps('addresses')}
      />
    </FormSheet>
  );
}
