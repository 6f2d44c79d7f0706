import { NotifyCheckbox } from '../../components/form/NotifyCheckbox';
import { MeetingFields } from '../../components/meeting/MeetingFields';
import { FormSheet } from '../../components/modal/FormSheet';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useFeedback } from '../../hooks/useStores';
import { formatLongDate } from '../../utils/dates';
import {
  getChangedFields,
  getMeetingValues,
  hasScheduleChange,
  hasSeriesChange,
  MEETING_FIELD_NAMES,
  validateMeetingValues,
} from '../../utils/meetingForm';
import { isSeries } from '../../utils/meetings';

const SERIES_HINT = 'A change here, or to the end date, applies to the whole series.';

const SCOPE_DIALOG = {
  icon: 'repeat',
  title: 'Change which meetings?',
  message: 'This meeting repeats. Past meetings keep their times.',
  choices: [
    { scope: 'this', label: 'This occurrence only' },
    { scope: 'all', label: 'All occurrences', variant: 'secondary' },
  ],
};

const buildKeptTimeDialog = ({ appliesFrom }) => ({
  icon: 'time-outline',
  title: 'This one keeps its time',
  message: appliesFrom
    ? `It has already started, so the change applies from ${formatLongDate(appliesFrom)}.`
    : 'It has already started, and there is no later meeting to change.',
  choices: [],
  cancelLabel: 'OK',
});

export function EditMeeting({ detail }) {
  const feedback = useFeedback();
  const initialValues = getMeetingValues(detail);

  async function saveChanges(api, values) {
    const changes = getChangedFields(initialValues, values);
    if (Object.keys(changes).length === 0) return true;

    const needsScope = isSeries(detail) && !hasSeriesChange(changes);
    const choice = needsScope ? await feedback.showDialog(SCOPE_DIALOG) : { scope: 'all' };
    if (!choice) return false;

    const body = { scope: choice.scope, occurrenceId: detail.id, ...changes };
    const { keptTime } = await api.updateMeeting(detail.seriesId, body, { notify: values.notify });
    if (keptTime) await feedback.showDialog(buildKeptTimeDialog(keptTime));
    return true;
  }

  const form = useForm({
    draftName: `editMeeting:${detail.id}`,
    initialValues,
    fieldNames: MEETING_FIELD_NAMES,
    validate: validateMeetingValues,
    onSubmit: saveChanges,
    onSuccess: useCloseRoute(),
  });
  const changes = getChangedFields(initialValues, form.values);
  const canNotify = detail.meeting.participants.length > 1 && hasScheduleChange(changes);

  return (
    <FormSheet
      title="Edit meeting"
      form={form}
      footer={canNotify && <NotifyCheckbox {...form.getFieldProps('notify')} />}
    >
      <MeetingFields form={form} repeatHint={isSeries(detail) && SERIES_HINT} />
    </FormSheet>
  );
}
