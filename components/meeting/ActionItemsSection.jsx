import { useNavigation } from '@react-navigation/native';
import { getRoles, hasPermission } from '../../domain/permissions';
import { getDisplayName } from '../../domain/users';
import { useToday } from '../../hooks/useClock';
import { usePermission } from '../../hooks/usePermission';
import { useWorkspace } from '../../hooks/useStores';
import { useToggleActionItem } from '../../hooks/useToggleActionItem';
import { Section } from '../layout/Section';
import { ActionItemRow } from '../list/ActionItemRow';
import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { Text } from '../Text';

function MeetingActionItem({ item, occurrenceId, meeting, today }) {
  const navigation = useNavigation();
  const roles = getRoles(meeting, useWorkspace().userId, item);
  // A completed item from an earlier occurrence leaves this screen.
  const toggleItem = useToggleActionItem({ offersUndo: item.occurrenceId !== occurrenceId });
  const openEditor = () =>
    navigation.navigate('ActionItemEditor', { occurrenceId, itemId: item.id });

  return (
    <ActionItemRow
      item={item}
      subtitle={getDisplayName(item.assignee)}
      today={today}
      onToggle={hasPermission(roles, 'setActionStatus') ? toggleItem : undefined}
      onPress={hasPermission(roles, 'editActionItems') ? openEditor : undefined}
    />
  );
}

export function ActionItemsSection({ occurrenceId, meeting, actionItems, earlierActionItems }) {
  const navigation = useNavigation();
  const today = useToday();
  const canEdit = usePermission(meeting, 'editActionItems');
  const openCount = actionItems.filter(({ status }) => status === 'open').length;
  const renderItem = (item) => (
    <MeetingActionItem key={item.id} {...{ item, occurrenceId, meeting, today }} />
  );

  return (
    <>
      <Section title="Action items" trailing={actionItems.length > 0 && `${openCount} open`}>
        <ListCard>
          {actionItems.map(renderItem)}
          {canEdit && (
            <ListRow
              icon="add"
              title="Add action item"
              tone="accent"
              onPress={() => navigation.navigate('ActionItemEditor', { occurrenceId })}
            />
          )}
          {!canEdit && actionItems.length === 0 && (
            <Text tone="muted" className="p-4">
              None yet. The organiser assigns them.
            </Text>
          )}
        </ListCard>
      </Section>
      {earlierActionItems.length > 0 && (
        <Section title="Still open from earlier meetings">
          <ListCard>{earlierActionItems.map(renderItem)}</ListCard>
        </Section>
      )}
    </>
  );
}
