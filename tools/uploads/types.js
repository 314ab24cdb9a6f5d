/**
 * Files under the app's document directory. Every path is relative to it.
 *
 * @typedef {object} Files
 * @property {(path: string) => string} getUri
 * @property {() => Promise<number>} getFreeBytes
 * @property {(path: string) => Promise<number | null>} getSize Null for a missing file.
 * @property {(path: string) => Promise<void>} createDirectory With its parents; idempotent.
 * @property {(path: string) => Promise<string[]>} list Names of a directory's files.
 * @property {(path: string) => Promise<{write: Function, close: Function}>} openWriter
 * @property {(path: string, text: string) => Promise<void>} writeText
 * @property {(path: string) => Promise<string | null>} readText Null for a missing file.
 * @property {(path: string, offset: number, byteCount: number) => Promise<Uint8Array>} readRange
 *   Returns fewer bytes at the end of the file.
 * @property {(path: string) => Promise<string>} hash SHA-256 in lower-case hexadecimal.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} move Atomic; overwrites.
 * @property {(path: string) => Promise<void>} remove Ignores a missing file.
 */

/**
 * @typedef {object} Images
 * @property {(sourcePath: string, targetPath: string, options: {longEdge: number, quality: number})
 *   => Promise<{width: number, height: number}>} resize Writes an upright JPEG, never enlarged,
 *   and resolves to the upright size of the source.
 */

/**
 * Sends a file as the multipart field `file`. Resolves for every HTTP status.
 *
 * @callback UploadFile
 * @param {{url: string, path: string, headers: object, fields: Object<string, string>,
 *   signal: AbortSignal, onProgress: (fraction: number) => void}} request
 * @returns {Promise<{status: number, headers: object, body: string}>}
 */

/**
 * A file that the photographer chose for import.
 *
 * @typedef {object} PickedFile
 * @property {string} fileName
 * @property {number} byteCount
 * @property {(path: string) => Promise<void>} copyTo
 */

/**
 * The server's routes. A refusal rejects with `{status, code, details}`, where `details` is the
 * response's body; an error without `status` means that no response arrived.
 *
 * @typedef {object} QueueApi
 * @property {(request: {eventId, path, fields, signal, onProgress}) => Promise<object>} uploadPhoto
 * @property {(session: object) => Promise<void>} putSession
 * @property {(photoId: string) => Promise<object>} getPhoto
 * @property {(eventId: string, cursor: string) => Promise<object>} getChanges
 * @property {(photoId: string, isHidden: boolean) => Promise<void>} setHidden
 * @property {() => Promise<number>} getBalance
 * @property {() => boolean} hasToken True after a 401 only if the refused token was already
 *   replaced, as by a password change.
 * @property {() => Promise<boolean>} checkHealth Never rejects.
 */

/**
 * @typedef {object} QueueOptions
 * @property {string} userId
 * @property {QueueApi} api
 * @property {object} storage With AsyncStorage's API.
 * @property {Files} files
 * @property {Images} images
 * @property {{setTimeout: Function, clearTimeout: Function}} timers
 * @property {() => string} createId Returns a UUID.
 * @property {(error: Error) => void} onError Receives failures that no caller awaits.
 */

/**
 * A photo as the screens see it.
 *
 * @typedef {object} QueuedPhoto
 * @property {string} id
 * @property {string} eventId
 * @property {string | null} photoId
 * @property {string} fileName
 * @property {string | null} takenAt
 * @property {number} byteCount
 * @property {'captured' | 'queued' | 'uploading' | 'processing' | 'ready' | 'failed' | 'skipped'} status
 * @property {string} stage
 * @property {number} attempts
 * @property {string | null} error
 * @property {boolean} isHalted
 * @property {boolean} isHidden
 * @property {boolean} canProxy
 * @property {boolean} canRetry
 * @property {boolean} isAwaitingRetry
 * @property {string | null} thumbnailUri
 */

export {};
