import fc from 'fast-check';

import RecordHeap from '../../tools/uploads/RecordHeap';

it('has the earliest member on top after any additions and deletions', () => {
  const operations = fc.array(fc.tuple(fc.boolean(), fc.nat(40)), {
    size: 'large',
  });
  fc.assert(
    fc.property(operations, steps => {
      const heap = new RecordHeap();
      const members = new Set();
      for (const [isAddition, number] of steps) {
        if (isAddition) {
          heap.add({id: number, receivedAt: number, takenAt: null});
          members.add(number);
        } else {
          const earliest = Math.min(...members);
          const id = number % 2 === 0 ? earliest : number;
          heap.delete(id);
          members.delete(id);
        }
        expect(heap.peekId() ?? Infinity).toBe(Math.min(...members));
      }
    }),
    {seed: 1},
  );
});
