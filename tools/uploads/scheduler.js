import {MAX_BACKLOG_MS, SMALL_FILE_BYTES} from './constants';
import {compareCaptureOrder} from './photoRecord';

const createJob = (record, variant, usesOriginalSlot = false) =>
  record ? {id: record.id, variant, usesOriginalSlot} : null;

const getEarliest = (...records) =>
  records.filter(Boolean).sort(compareCaptureOrder)[0];

/**
 * Chooses the upload for a free slot.
 *
 * @param {object} input
 * @param {import('./photoRecord').PhotoRecord} [input.nextNew] Earliest photo that may get a proxy.
 * @param {import('./photoRecord').PhotoRecord} [input.nextOriginal] Earliest of the other photos.
 * @param {number} input.backlogBytes Size of all originals that wait or are in transit.
 * @param {number | null} input.bytesPerMs Measured upload rate.
 * @param {boolean} input.isOriginalSlotBusy
 * @param {boolean} input.isProxyFirst
 * @param {boolean} input.areOriginalsHeld True when originals wait for WiFi.
 * @returns {{id: string, variant: 'proxy' | 'original', usesOriginalSlot: boolean} | null}
 */
export const chooseNextUpload = ({
  nextNew,
  nextOriginal,
  backlogBytes,
  bytesPerMs,
  isOriginalSlotBusy,
  isProxyFirst,
  areOriginalsHeld,
}) => {
  if (areOriginalsHeld) {
    return createJob(nextNew, 'proxy');
  }
  const isSlow =
    bytesPerMs === null || backlogBytes / bytesPerMs > MAX_BACKLOG_MS;
  if (!isProxyFirst || !isSlow) {
    return createJob(getEarliest(nextNew, nextOriginal), 'original', true);
  }
  if (nextOriginal && !isOriginalSlotBusy) {
    return createJob(nextOriginal, 'original', true);
  }
  const isSmall = nextNew?.byteCount <= SMALL_FILE_BYTES;
  return createJob(nextNew, isSmall ? 'original' : 'proxy');
};
