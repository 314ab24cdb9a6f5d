import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {colors} from '../../constants/theme';

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
const PullToRefresh = ({onRefresh, ...props}) => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
};

export default PullToRefresh;
