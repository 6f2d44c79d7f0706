import { LegendList } from '@legendapp/list/react-native';
import isEqual from 'lodash/isEqual';
import { View } from 'react-native';
import { PageColumn } from './PageColumn';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTop } from './ScreenTop';

const getRowKey = (row) => row.key;
const areRowsEqual = (a, b) => a.key === b.key && isEqual(a.props, b.props);
const renderRow = ({ item }) => <PageColumn>{item}</PageColumn>;

/**
 * A Screen for long lists. `rows` are keyed elements, mounted only when near the viewport. Their
 * props are compared deeply, so they should be plain data and callbacks.
 */
export function ListScreen({ header, rows, floatingButton }) {
  return (
    <ScreenFrame>
      <LegendList
        data={rows}
        keyExtractor={getRowKey}
        itemsAreEqual={areRowsEqual}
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
