import { useState } from 'react';
import { MeetingFields } from '../../components/meeting/MeetingFields';
import { FormSheet } from '../../components/modal/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useClientId } from '../../hooks/useStores';
import { diffFields } from '../../utils/collections';
import { getDeviceTimeZone } from '../../utils/locale';
import {
  getNewMeetingValues,
  MEETING_FIELD_NAMES,
  toMeetingFields,
  validateMeetingValues,
} from '../../utils/meetingForm';

async function saveMeeting(api, id, fields) {
  const meeting = await api.createMeeting({ id, timeZone: getDeviceTimeZone(), ...fields });
  // A retry after a lost response returns the stored meeting, without any edits made since.
  const changes = diffFields(meeting, fields);
  if (Object.keys(changes).length === 0) return meeting;
  return api.updateMeeting(id, { scope: 'all', occurrenceId: meeting.occurrenceId, ...changes });
}

export function NewMeeting({ navigation, route }) {
  const id = useClientId();
  const [initialValues] = useState(() => getNewMeetingValues(route.params?.day));
  const form = useForm({
    draftName: 'newMeeting',
    initialValues,
    persistsAll: true,
    fieldNames: MEETING_FIELD_NAMES,
    validate: validateMeetingValues,
    onSubmit: (api, values) => saveMeeting(api, id, toMeetingFields(values)),
    onSuccess: ({ occurrenceId }) =>
      navigation.isFocused() && navigation.replace('Meeting', { occurrenceId }),
  });

  return (
    <FormSheet title="New meeting" form={form}>
      <MeetingFields form={form} autoFocus />
    </FormSheet>
  );
}
