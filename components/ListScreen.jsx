import { LegendList } from '@legendapp/list/react-native';
import { View } from 'react-native';
import { PageColumn, ScreenFrame, ScreenTop } from './Screen';

const getRowKey = (row) => row.key;
const renderRow = ({ item }) => <PageColumn>{item}</PageColumn>;

/** A Screen for long lists. `rows` are keyed elements, mounted only when near the viewport. */
export function ListScreen({ header, rows, floatingButton }) {
  return (
    <ScreenFrame>
      <LegendList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        estimatedItemSize={52}
        recycleItems={false}
        ListHeaderComponent={
          <PageColumn>
            <ScreenTop>{header}</ScreenTop>
          </PageColumn>
        }
        ListFooterComponent={<View className="h-24" />}
        style={{ flex: 1 }}
      />
      {floatingButton}
    </ScreenFrame>
  );
}
