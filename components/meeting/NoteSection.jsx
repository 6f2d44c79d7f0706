import { View } from 'react-native';
import { useNote } from '../../hooks/useNote';
import { useDeviceSetting } from '../../hooks/useStores';
import { Announcement, ErrorText } from '../Announcement';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { Section } from '../Section';
import { TextBox } from '../TextField';

const PRIVACY_LABEL = <IconLabel icon="lock-closed">Only you can see this</IconLabel>;

export function NoteSection({ occurrenceId, serverNote }) {
  const { body, error, status, setBody, flush } = useNote(occurrenceId, serverNote);
  const [isHidden, setIsHidden] = useDeviceSetting('notesHidden', false);

  return (
    <Section title="My notes" detail={PRIVACY_LABEL}>
      <Card>
        {!isHidden && (
          <TextBox
            label="My notes"
            placeholder="Write anything you want to remember"
            value={body}
            onChange={setBody}
            onBlur={flush}
            multiline
            aria-invalid={Boolean(error)}
            dataSet={{ grows: true }}
            className="min-h-24 rounded-card p-4 web:max-h-[70vh] lg:min-h-96"
          />
        )}
        <ErrorText className="px-4 pt-2">
          {error && `${error}. It stays on this device until you shorten it.`}
        </ErrorText>
        <View className="flex-row flex-wrap items-center justify-between pl-1 pr-4">
          <Button
            variant="text"
            isCompact
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={isHidden ? 'Show' : 'Hide'}
            onPress={() => setIsHidden(!isHidden)}
          />
          <Announcement variant="small" tone="muted" className="shrink pl-3">
            {isHidden ? 'Hidden on this device' : status}
          </Announcement>
        </View>
      </Card>
    </Section>
  );
}
