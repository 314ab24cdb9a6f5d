import {useIsFocused} from '@react-navigation/native';

const REFETCH_INTERVAL_MS = 5000;

/** Query options that refetch when the screen gains focus and while it has it. */
export const useFocusedQueryOptions = () => ({
  enabled: useIsFocused(),
  refetchInterval: ({state}) => (state.data ? REFETCH_INTERVAL_MS : false),
});
