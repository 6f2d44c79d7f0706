import { useState } from 'react';
import { View } from 'react-native';
import { foldText, splitQuery } from '../../domain/fold';
import { getDisplayName } from '../../domain/users';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { KEYS } from '../../utils/cacheKeys';
import { getParticipantSubtitle } from '../../utils/labels';
import { CheckboxRow } from '../form/CheckboxRow';
import { TextField } from '../form/TextField';
import { ListCard } from '../list/ListCard';
import { QueryFallback } from '../status/QueryFallback';
import { Text } from '../Text';

function DirectoryRow({ user, meeting, notify }) {
  const isParticipant = meeting.participants.some(({ id }) => id === user.id);
  const { run, pendingArgs } = useMutation((api, shouldAdd) =>
    shouldAdd
      ? api.addParticipant(meeting.id, user.id, { notify })
      : api.removeParticipant(meeting.id, user.id),
  );
  return (
    <CheckboxRow
      title={getDisplayName(user)}
      subtitle={getParticipantSubtitle(meeting, user)}
      value={pendingArgs?.[0] ?? isParticipant}
      disabled={user.id === meeting.organiserId}
      onChange={run}
    />
  );
}

/** The searchable team directory. Ticking a user adds them to `meeting`. */
export function Directory({ meeting, notify }) {
  const usersQuery = useQuery(KEYS.users);
  const [filterText, setFilterText] = useState('');
  const words = splitQuery(filterText);
  const users = usersQuery.data?.filter(({ displayName, email }) =>
    words.every((word) => foldText(`${displayName} ${email}`).includes(word)),
  );

  return (
    <View className="gap-2.5">
      <TextField
        label="Search the team"
        placeholder="Name or email"
        autoCorrect={false}
        value={filterText}
        onChange={setFilterText}
      />
      {users ? (
        <ListCard>
          {users.map((user) => (
            <DirectoryRow key={user.id} user={user} meeting={meeting} notify={notify} />
          ))}
          {users.length === 0 && (
            <Text tone="muted" className="p-4">
              Nobody on the team matches. You can invite them by email.
            </Text>
          )}
        </ListCard>
      ) : (
        <QueryFallback query={usersQuery} />
      )}
    </View>
  );
}
