import { View } from 'react-native';
import { markFormerParticipant } from '../../domain/users';
import { formatDueDate, formatShortDate, isOverdue } from '../../utils/dates';
import { joinDetails } from '../../utils/labels';
import { CheckIndicator } from '../form/CheckIndicator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function DueLine({ item, subtitle, today }) {
  const { dueDate } = item;
  return (
    <Text variant="small" tone="muted">
      {isOverdue(item, today) ? (
        <>
          <Text variant="label" tone="overdue">
            {joinDetails('Overdue', formatShortDate(dueDate))}
          </Text>
          {` · ${subtitle}`}
        </>
      ) : (
        joinDetails(dueDate && formatDueDate(dueDate, today), subtitle)
      )}
    </Text>
  );
}

/** `subtitle` names the assignee or the meeting. Without `onToggle` the checkbox is disabled. */
export function ActionItemRow({ item, subtitle, today, onToggle, onPress }) {
  const isDone = item.status === 'done';
  const openTone = isOverdue(item, today) ? 'overdue' : 'ink';
  const Body = onPress ? Touchable : View;
  return (
    <View className="flex-row">
      <Touchable
        role="checkbox"
        aria-label={item.title}
        aria-checked={isDone}
        disabled={!onToggle}
        onPress={() => onToggle(item)}
        className="justify-center rounded-card pl-4 pr-3"
        dataSet={{ insetFocus: true }}
      >
        <CheckIndicator isChecked={isDone} isDisabled={!onToggle} />
      </Touchable>
      <Body onPress={onPress} className="flex-1 rounded-box py-3 pr-4">
        <Text
          variant="medium"
          tone={isDone ? 'muted' : openTone}
          className={isDone ? 'line-through' : ''}
        >
          {item.title}
        </Text>
        <DueLine item={item} subtitle={markFormerParticipant(subtitle, item)} today={today} />
      </Body>
    </View>
  );
}
