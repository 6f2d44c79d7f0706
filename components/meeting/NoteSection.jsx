import { View } from 'react-native';
import { useNote } from '../../hooks/useNote';
import { useDeviceSetting } from '../../hooks/useStores';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorText } from '../form/ErrorText';
import { TextBox } from '../form/TextBox';
import { IconLabel } from '../IconLabel';
import { Section } from '../layout/Section';
import { Announcement } from '../status/Announcement';
import { Text } from '../Text';

const PRIVACY_LABEL = <IconLabel icon="lock-closed">Only you can see this</IconLabel>;

export function NoteSection({ occurrenceId, serverNote }) {
  const { body, error, status: saveStatus, setBody, flush } = useNote(occurrenceId, serverNote);
  const [isHidden, setIsHidden] = useDeviceSetting('notesHidden', false);
  const status = isHidden ? 'Hidden on this device' : saveStatus;
  // "Saving" is not announced, because it would interrupt the echo of each typed word.
  const isSaving = status === 'Saving';

  return (
    <Section title="My notes" trailing={PRIVACY_LABEL}>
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
          <Text variant="small" tone="muted" className="shrink pl-3">
            {isSaving && status}
            <Announcement variant="small" tone="muted" skipsInitialText>
              {isSaving ? '' : status}
            </Announcement>
          </Text>
        </View>
      </Card>
    </Section>
  );
}
