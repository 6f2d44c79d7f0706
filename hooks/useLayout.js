import { useWindowDimensions } from 'react-native';

const SIDEBAR_MIN_WIDTH = 768;
const TWO_COLUMN_MIN_WIDTH = 1024;

export function useLayout() {
  const { width } = useWindowDimensions();
  return { hasSidebar: width >= SIDEBAR_MIN_WIDTH, hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH };
}
