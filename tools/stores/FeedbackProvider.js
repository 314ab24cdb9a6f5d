import {useState} from 'react';
import {createStore, useStore} from 'zustand';

import {createRequiredContext} from '../createRequiredContext';

const [FeedbackContext, useFeedbackStore] =
  createRequiredContext('FeedbackProvider');

const createFeedbackStore = () =>
  createStore((set, get) => ({
    toast: null,
    dialog: null,
    // The last mounted FeedbackHost draws, so feedback appears above a sheet.
    hostIds: [],
    floatingButtonCount: 0,

    showToast: (message, options) => set({toast: {message, ...options}}),
    hideToast: () => set({toast: null}),

    confirm: options =>
      new Promise(resolve => {
        get().dialog?.resolve(false);
        set({dialog: {...options, resolve}});
      }),
    closeDialog: isConfirmed => {
      get().dialog?.resolve(isConfirmed);
      set({dialog: null});
    },

    addHost: hostId => {
      set({hostIds: [...get().hostIds, hostId]});
      return () => set({hostIds: get().hostIds.filter(id => id !== hostId)});
    },
    addFloatingButton: () => {
      set({floatingButtonCount: get().floatingButtonCount + 1});
      return () => set({floatingButtonCount: get().floatingButtonCount - 1});
    },
  }));

const FeedbackProvider = ({children}) => {
  const [store] = useState(createFeedbackStore);
  return <FeedbackContext value={store}>{children}</FeedbackContext>;
};

export const useFeedback = selector => useStore(useFeedbackStore(), selector);

/**
 * @returns {(message: string, options?: {tone?: string, actionLabel?: string,
 *   onAction?: () => void}) => void} `tone` defaults to 'success'.
 */
export const useToast = () => useFeedback(state => state.showToast);

/**
 * @returns {(options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export const useConfirm = () => useFeedback(state => state.confirm);

export default FeedbackProvider;
