/** Damages the replies of a simulated camera on their way to the client. */
export class FaultInjector {
  cutCount = 0;

  #remainingByteCount = Infinity;
  #corruptions = [];

  /** Cuts the link once `byteCount` more reply bytes have been sent. */
  cutAfter(byteCount) {
    this.#remainingByteCount = byteCount;
  }

  get isCutPending() {
    return this.#remainingByteCount !== Infinity;
  }

  /** Replaces the framed parts of the next reply to `operationCode` with `corrupt(parts)`. */
  corruptNextReply(operationCode, corrupt) {
    this.#corruptions.push({operationCode, corrupt});
  }

  /** Returns the parts to send, and whether the link is cut after them. */
  apply(request, parts) {
    const index = this.#corruptions.findIndex(
      ({operationCode}) => operationCode === request.code,
    );
    const corruptedParts =
      index === -1
        ? parts
        : this.#corruptions
            .splice(index, 1)[0]
            .corrupt(parts.map(part => Buffer.from(part)));
    const sentParts = [];
    for (const part of corruptedParts) {
      if (part.length > this.#remainingByteCount) {
        sentParts.push(part.subarray(0, this.#remainingByteCount));
        this.#remainingByteCount = Infinity;
        this.cutCount += 1;
        return {parts: sentParts, isCut: true};
      }
      sentParts.push(part);
      this.#remainingByteCount -= part.length;
    }
    return {parts: sentParts, isCut: false};
  }
}
