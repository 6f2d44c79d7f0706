import { Icon } from '../Icon';
import { ListRow } from './ListRow';

/** A ListRow that opens another screen. */
export function LinkRow(props) {
  return <ListRow trailing={<Icon name="chevron-forward" size={18} />} {...props} />;
}
