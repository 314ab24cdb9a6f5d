export const MAX_CONCURRENT_UPLOADS = 3;
/** One delay for each retry that follows the first attempt. */
export const RETRY_DELAYS_MS = [2000, 4000, 8000, 16000, 32000];
/** An upload is aborted after this long without a progress event or a response. */
export const STALL_TIMEOUT_MS = 60000;

export const STATUS_POLL_INTERVAL_MS = 1000;
export const REACHABILITY_POLL_INTERVAL_MS = 2000;
export const BALANCE_POLL_INTERVAL_MS = 5000;
export const FREE_SPACE_POLL_INTERVAL_MS = 5000;
export const OUTBOX_RETRY_INTERVAL_MS = 5000;

/** Proxies go first once the unsent originals need longer than this. */
export const MAX_BACKLOG_MS = 3000;
/** An original of at most this size is sent as it is, since a proxy would save little. */
export const SMALL_FILE_BYTES = 1024 * 1024;
export const PREVIEW_LONG_EDGE = 2048;
export const PREVIEW_QUALITY = 0.7;

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
/** Free space that new photos leave for previews, records and the operating system. */
export const RESERVED_BYTES = 200 * 1024 * 1024;

export const RECENT_PHOTO_COUNT = 10;

export const DEFAULT_SETTINGS = {
  mode: 'live',
  isProxyFirst: true,
  isWifiOnly: false,
};
