import {compareCaptureOrder} from './photoRecord';

/** A set of records with the earliest capture on top: a binary heap with lazy deletion. */
export default class RecordHeap {
  #heap = [];
  #heapIds = new Set();
  #memberIds = new Set();

  add(record) {
    this.#memberIds.add(record.id);
    if (!this.#heapIds.has(record.id)) {
      this.#heapIds.add(record.id);
      this.#push(record);
    }
  }

  delete(id) {
    this.#memberIds.delete(id);
  }

  /** Returns the id of the earliest record, or undefined. */
  peekId() {
    while (this.#heap.length > 0 && !this.#memberIds.has(this.#heap[0].id)) {
      this.#heapIds.delete(this.#heap[0].id);
      this.#pop();
    }
    return this.#heap[0]?.id;
  }

  #push(record) {
    const heap = this.#heap;
    let index = heap.length;
    while (index > 0) {
      const parentIndex = Math.floor((index - 1) / 2);
      if (compareCaptureOrder(heap[parentIndex], record) <= 0) {
        break;
      }
      heap[index] = heap[parentIndex];
      index = parentIndex;
    }
    heap[index] = record;
  }

  #pop() {
    const heap = this.#heap;
    const last = heap.pop();
    if (heap.length === 0) {
      return;
    }
    let index = 0;
    for (let child = 1; child < heap.length; child = 2 * index + 1) {
      const sibling = heap[child + 1];
      if (sibling && compareCaptureOrder(sibling, heap[child]) < 0) {
        child += 1;
      }
      if (compareCaptureOrder(last, heap[child]) <= 0) {
        break;
      }
      heap[index] = heap[child];
      index = child;
    }
    heap[index] = last;
  }
}
