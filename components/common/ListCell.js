import {View} from 'react-native';

import {createRequiredContext} from '../../tools/createRequiredContext';

const [RowCountContext, useRowCountRef] = createRequiredContext('PagedList');

/**
 * A FlashList cell that drops a layout event for an `index` past the end of the
 * data. Such an event can arrive after rows were removed, and FlashList throws
 * on it. RowCountContext holds a ref to the current number of rows.
 */
const ListCell = ({index, onLayout, ...props}) => {
  const rowCountRef = useRowCountRef();
  const handleLayout = event => {
    if (index < rowCountRef.current) {
      onLayout(event);
    }
  };
  return <View onLayout={handleLayout} {...props} />;
};

export {RowCountContext};
export default ListCell;
