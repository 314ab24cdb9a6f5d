import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import ErrorBanner from './ErrorBanner';
import ErrorState from './ErrorState';
import {useGutter} from './layout';
import LoadingState from './LoadingState';

/**
 * Renders `children(query.data)` once there is data, below a Retry banner when
 * the last refresh failed. Without data it renders the loading or error state.
 */
const QueryState = ({query, maxWidth, children}) => {
  const gutter = useGutter(maxWidth);

  if (query.data === undefined) {
    return query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <ErrorBanner
        error={query.error}
        onRetry={query.refetch}
        style={[styles.banner, {marginHorizontal: gutter}]}
      />
      {children(query.data)}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: spacing.xs, marginBottom: spacing.sm},
});

export default QueryState;
