import {useMutation, useQuery} from '@tanstack/react-query';

import {memoryOnly} from '../../tools/api/queryCache';
import {useServices} from '../../tools/services/ServicesProvider';
import {useErrorToast} from '../common';

/** The cameras that this phone has connected to, most recent first. */
export const useKnownCameras = () => {
  const {cameraLink} = useServices();
  const showError = useErrorToast();
  const {data: cameras = [], refetch} = useQuery({
    ...memoryOnly,
    queryKey: ['knownCameras'],
    queryFn: () => cameraLink.listKnownCameras(),
    gcTime: 0,
  });
  const {mutate: forgetCamera} = useMutation({
    mutationFn: cameraId => cameraLink.forgetCamera(cameraId),
    onSuccess: () => refetch(),
    onError: showError,
  });
  return {cameras, forgetCamera};
};
