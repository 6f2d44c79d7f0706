import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/form/SwitchRow';
import { AccountButton } from '../../components/layout/AccountButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ActionItemRow } from '../../components/list/ActionItemRow';
import { CardSegment } from '../../components/list/CardSegment';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useQuery } from '../../hooks/useQuery';
import { useToggleActionItem } from '../../hooks/useToggleActionItem';
import { getDoneActionItemsKey, KEYS } from '../../utils/cacheKeys';
import { isOverdue } from '../../utils/dates';

const filterByStatus = (query, status) =>
  query.data?.actionItems.filter((item) => item.status === status);

function MyActionItem({ item, today, isFirst, isLast }) {
  const navigation = useNavigation();
  const toggleItem = useToggleActionItem({ offersUndo: true });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ActionItemRow
        item={item}
        subtitle={item.meetingTitle}
        today={today}
        onToggle={toggleItem}
        onPress={() => navigation.navigate('Meeting', { occurrenceId: item.occurrenceId })}
      />
    </CardSegment>
  );
}

function CompletedSwitch(props) {
  return (
    <View className="-mx-3.5 py-3">
      <SwitchRow title="Show completed" {...props} />
    </View>
  );
}

const renderItems = (items, today) =>
  items.map((item, index) => (
    <MyActionItem
      key={`${item.status} ${item.id}`}
      item={item}
      today={today}
      isFirst={index === 0}
      isLast={index === items.length - 1}
    />
  ));

function getGroupTitle(item, today) {
  if (!item.dueDate) return 'No due date';
  return isOverdue(item, today) ? 'Overdue' : 'Coming up';
}

function buildOpenRows(query, today) {
  const items = filterByStatus(query, 'open');
  if (!items) return [<QueryFallback key="openFallback" query={query} />];
  if (items.length === 0) {
    const message = 'Action items that you are given in a meeting will appear here.';
    return [<EmptyState key="noneOpen" icon="checkmark-done" title="All done" message={message} />];
  }
  const groups = groupBy(sortBy(items, 'dueDate'), (item) => getGroupTitle(item, today));
  return Object.entries(groups).flatMap(([title, groupItems], index) => [
    <SectionHeader key={title} title={title} isFirst={index === 0} />,
    ...renderItems(groupItems, today),
  ]);
}

function buildDoneRows(query, today, onShowMore) {
  const items = filterByStatus(query, 'done');
  if (!items) return [<QueryFallback key="doneFallback" query={query} />];
  if (items.length === 0) {
    return [
      <Text key="noneDone" tone="muted" className="px-0.5">
        Items that you tick will appear here.
      </Text>,
    ];
  }
  const moreButton = <Button key="more" label="Show more" variant="text" onPress={onShowMore} />;
  return [...renderItems(items, today), ...(query.data.nextCursor ? [moreButton] : [])];
}

export function ActionItems() {
  const today = useToday();
  const [showsCompleted, setShowsCompleted] = useState(false);
  const [pageCount, setPageCount] = useState(1);
  const openQuery = useQuery(KEYS.openActionItems);
  const doneKey = showsCompleted ? getDoneActionItemsKey(pageCount) : null;
  const doneQuery = useQuery(doneKey, { keepPreviousData: true });
  const openItems = filterByStatus(openQuery, 'open');

  const rows = [
    ...buildOpenRows(openQuery, today),
    <CompletedSwitch key="switch" value={showsCompleted} onChange={setShowsCompleted} />,
    ...(showsCompleted ? buildDoneRows(doneQuery, today, () => setPageCount(pageCount + 1)) : []),
  ];

  const header = (
    <ScreenHeader eyebrow={openItems ? `${openItems.length} open` : 'Mine'} title="Action Items">
      <AccountButton />
    </ScreenHeader>
  );
  return <ListScreen header={header} rows={rows} />;
}
