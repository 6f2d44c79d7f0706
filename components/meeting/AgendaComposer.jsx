import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { useDraft, useStores, useWorkspace } from '../../hooks/useStores';
import { Chips } from '../form/Chips';
import { Text } from '../Text';
import { AgendaItemInput } from './AgendaItemInput';

const SCOPE_OPTIONS = [
  { value: false, label: 'This meeting' },
  { value: true, label: 'Every meeting' },
];

export function AgendaComposer({ occurrenceId, seriesId, canRepeat, itemCount }) {
  const { queue } = useWorkspace();
  const { device } = useStores();
  const [text, setText] = useDraft(`newAgendaItem:${occurrenceId}`, '');
  const [repeats, setRepeats] = useState(false);
  const [wasFocused, setWasFocused] = useState(false);

  function addItems(titles) {
    if (itemCount + titles.length > LIMITS.agendaItems) {
      return `An agenda can have at most ${LIMITS.agendaItems} items`;
    }
    const items = titles.map((title) => ({ id: device.createId(), title }));
    queue.addChange({ type: 'agendaItems', seriesId, occurrenceId, repeats, items });
    return null;
  }

  return (
    <View>
      <AgendaItemInput
        value={text}
        onChange={(newText) => setText(newText || undefined)}
        onAdd={addItems}
        onFocus={() => setWasFocused(true)}
      />
      {canRepeat && (wasFocused || text !== '') && (
        <View className="flex-row flex-wrap items-center gap-2 px-4 pb-3 pt-1">
          <Text variant="small" tone="muted">
            Add to
          </Text>
          <Chips label="Add to" options={SCOPE_OPTIONS} value={repeats} onChange={setRepeats} />
        </View>
      )}
    </View>
  );
}
