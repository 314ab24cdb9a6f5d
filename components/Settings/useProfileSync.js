import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfileRefresh, useUpdateProfile} from '../../tools/api/account';
import {useIsOnline} from '../../tools/services/platform/useIsOnline';

/** Refreshes the profile on focus, and keeps mail in the app's language. */
export const useProfileSync = user => {
  const {language} = useTranslation().i18n;
  const isOnline = useIsOnline();
  const profile = useProfileRefresh();
  const {refetch} = profile;
  const {mutate: updateProfile} = useUpdateProfile();

  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  useEffect(() => {
    if (isOnline && user.language !== language) {
      updateProfile({language});
    }
  }, [isOnline, user.language, language, updateProfile]);

  return profile;
};
