import { useState } from 'react';
import { View } from 'react-native';
import { getTextError, normalizeText, TEXT_RULES } from '../../domain/text';
import { splitPastedList } from '../../utils/pastedList';
import { Button } from '../Button';
import { ErrorText } from '../form/ErrorText';
import { TextBox } from '../form/TextBox';
import { Icon } from '../Icon';

/** Returns the agenda item titles in `text`: one for each line, without bullets or numbers. */
const parseTitles = (text) =>
  splitPastedList(text).map((line) => normalizeText(TEXT_RULES.agendaItem, line));

/**
 * The input that adds agenda items. Enter, or pasting a list, calls `onAdd(titles)`, which returns
 * an error message if it adds nothing.
 */
export function AgendaItemInput({ value, onChange, onAdd, onFocus }) {
  const [error, setError] = useState(null);

  function addItems(text) {
    const titles = parseTitles(text);
    if (titles.length === 0) return;
    const titleErrors = titles.map((title) => getTextError(TEXT_RULES.agendaItem, title));
    const addError = titleErrors.find(Boolean) ?? onAdd(titles);
    setError(addError);
    onChange(addError ? text : '');
  }

  function handleChange(text) {
    const isPastedList = text.length > value.length + 1 && parseTitles(text).length > 1;
    if (isPastedList) return addItems(text);
    setError(null);
    onChange(text);
  }

  return (
    <View>
      <View className="flex-row items-center">
        <View className="pointer-events-none absolute left-4.5">
          <Icon name="add" tone="accent" />
        </View>
        <TextBox
          label="Add agenda item"
          placeholder="Add agenda item"
          value={value}
          onChange={handleChange}
          onSubmit={() => addItems(value)}
          onFocus={onFocus}
          // A single-line input would strip the line breaks from a pasted list.
          multiline
          dataSet={{ grows: true }}
          className="min-h-13 min-w-0 flex-1 rounded-card py-3.5 pl-13 pr-2 placeholder:!text-accent"
        />
        {value.trim() !== '' && (
          <Button label="Add" isCompact className="m-1" onPress={() => addItems(value)} />
        )}
      </View>
      <ErrorText className="px-4 pb-3 pt-1">{error}</ErrorText>
    </View>
  );
}
