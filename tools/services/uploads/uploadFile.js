import {UploadType} from 'expo-file-system';
import {AppState} from 'react-native';

import {getFile} from './files';

/** @type {import('../../uploads/types').UploadFile} */
export const uploadFile = ({url, path, headers, fields, signal, onProgress}) =>
  getFile(path).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: fields,
    headers,
    signal,
    // An iOS background transfer survives suspension, but starts late and waits instead of failing.
    sessionType:
      AppState.currentState === 'background' ? 'background' : 'foreground',
    onProgress: ({bytesSent, totalBytes}) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
