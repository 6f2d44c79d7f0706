import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useAgendaActions } from '../../hooks/useAgendaActions';
import { useCarryOver } from '../../hooks/useCarryOver';
import { useCurrentMinute } from '../../hooks/useClock';
import { usePermission } from '../../hooks/usePermission';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../layout/Section';
import { ListCard } from '../list/ListCard';
import { Announcement } from '../status/Announcement';
import { Text } from '../Text';
import { AgendaComposer } from './AgendaComposer';
import { AgendaItem } from './AgendaItem';
import { SortableAgenda } from './SortableAgenda';

/** Enough rows to fill a screen. */
const INITIAL_ROW_COUNT = 11;

function ProgressBar({ fraction }) {
  return (
    <View className="mb-2.5 h-1.5 rounded-full bg-line">
      <View className="h-1.5 rounded-full bg-fill" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}

function CarryOverButton({ detail }) {
  const { itemCount, isPending, run } = useCarryOver(detail);
  const hasStarted = Date.parse(detail.startAt) <= useCurrentMinute();
  if (itemCount === 0 || !(hasStarted || detail.cancelled)) return null;
  return (
    <Button
      variant="text"
      isCompact
      icon="arrow-redo-outline"
      label={`Carry over ${formatCount(itemCount, 'item')} to the next meeting`}
      isBusy={isPending}
      onPress={run}
      className="-mb-3 mt-1 self-start"
    />
  );
}

/** With `isFirstPaint`, it renders only the first rows, without dragging. */
export function AgendaSection({ detail, isFirstPaint }) {
  const { agenda } = detail;
  const canEdit = usePermission(detail.meeting, 'editAgenda');
  const actions = useAgendaActions(detail);
  const rowCount = isFirstPaint ? INITIAL_ROW_COUNT : agenda.length;
  const doneCount = agenda.filter(({ done }) => done).length;
  const counter = (
    <Announcement variant="small" tone="muted" skipsInitialText>
      {agenda.length > 0 ? `${doneCount} of ${agenda.length} covered` : ''}
    </Announcement>
  );

  return (
    <Section title="Agenda" trailing={counter}>
      {agenda.length > 0 && <ProgressBar fraction={doneCount / agenda.length} />}
      {canEdit ? (
        <Card>
          {agenda.length > 0 && (
            <SortableAgenda
              agenda={agenda}
              rowCount={rowCount}
              actions={actions}
              isDraggable={!isFirstPaint}
            />
          )}
          <AgendaComposer
            occurrenceId={detail.id}
            seriesId={detail.seriesId}
            canRepeat={detail.recurrence !== 'none'}
            itemCount={agenda.length}
          />
        </Card>
      ) : (
        <ListCard>
          {agenda.slice(0, rowCount).map((item) => (
            <AgendaItem key={item.id} item={item} onToggle={actions.toggleItem} />
          ))}
          {agenda.length === 0 && (
            <Text tone="muted" className="p-4">
              The organiser has not added an agenda yet.
            </Text>
          )}
        </ListCard>
      )}
      {canEdit && <CarryOverButton detail={detail} />}
    </Section>
  );
}
