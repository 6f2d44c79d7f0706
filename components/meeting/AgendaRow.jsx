import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatShortDate } from '../../utils/dates';
import { CheckIndicator } from '../form/CheckIndicator';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Divider } from '../list/Divider';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Not focusable: keyboard and screen reader users reorder through the row's menu. */
function DragHandle({ title, onDragStart }) {
  return (
    <Pressable
      role="img"
      aria-label={`Drag to reorder ${title}`}
      tabIndex={-1}
      delayPressIn={0}
      blockNativeResponder
      onPressIn={onDragStart}
      dataSet={{ dragHandle: true }}
      className="h-13 w-11 items-center justify-center"
    >
      <Icon name="reorder-two" size={22} />
    </Pressable>
  );
}

function Outcome({ text }) {
  return (
    <View className="mx-4 mb-3 md:ml-13 gap-0.5 rounded-box bg-tint px-3 py-2">
      <Text variant="caption" tone="accent">
        Outcome · Everyone in the meeting can see this
      </Text>
      <Text variant="small" selectable>
        {text}
      </Text>
    </View>
  );
}

/** Takes primitive props, so that a refetched but unchanged item does not re-render. */
export const AgendaRow = memo(function AgendaRow({
  id,
  title,
  done,
  repeats,
  outcome,
  carriedToStartAt,
  isDragging,
  onToggle,
  onOpenMenu,
  onDragStart,
}) {
  return (
    <View className={`rounded-card ${isDragging ? 'bg-tint' : 'bg-transparent'}`}>
      <View className="flex-row items-center">
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={done}
          onPress={() => onToggle(id)}
          dataSet={{ insetFocus: true }}
          className="min-h-13 flex-1 flex-row items-center gap-3 rounded-card py-3 pl-4 pr-2"
        >
          <CheckIndicator isChecked={done} />
          <Text tone={done ? 'muted' : 'ink'} className={done ? 'flex-1 line-through' : 'flex-1'}>
            {title}
          </Text>
        </Touchable>
        {repeats && (
          <View
            accessible
            role="img"
            aria-label="Repeats every meeting"
            className={onOpenMenu ? '' : 'pr-4'}
          >
            <Icon name="repeat" size={16} />
          </View>
        )}
        {onOpenMenu && (
          <IconButton
            isPlain
            icon="ellipsis-horizontal"
            label={`Options for ${title}`}
            onPress={() => onOpenMenu(id)}
          />
        )}
        {onOpenMenu && (
          <View className="mr-1 w-11">
            {onDragStart && <DragHandle title={title} onDragStart={onDragStart} />}
          </View>
        )}
      </View>
      {carriedToStartAt && (
        <Text variant="small" tone="muted" className="-mt-2 pb-3 pl-13 pr-4">
          Carried over to {formatShortDate(carriedToStartAt)}
        </Text>
      )}
      {Boolean(outcome) && <Outcome text={outcome} />}
      {onOpenMenu && <Divider />}
    </View>
  );
});
