import {useEffect, useId} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFeedback} from '../../tools/stores/FeedbackProvider';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

/** Draws the toast and the confirm dialog above its children. */
const FeedbackHost = ({children}) => {
  const hostId = useId();
  const {toast, dialog, hostIds, addHost, hideToast, closeDialog} =
    useFeedback();
  const isTopmost = hostIds.at(-1) === hostId;

  useEffect(() => addHost(hostId), [addHost, hostId]);

  return (
    <View style={styles.fill}>
      {/* A flattened view would be re-created when aria-hidden changes. */}
      <View
        collapsable={false}
        aria-hidden={isTopmost && Boolean(dialog)}
        style={styles.fill}>
        {children}
      </View>
      {isTopmost && toast && <Toast toast={toast} onHide={hideToast} />}
      {isTopmost && dialog && (
        <ConfirmDialog dialog={dialog} onClose={closeDialog} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default FeedbackHost;
