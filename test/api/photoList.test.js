import {appendPage, applyChanges} from '../../tools/api/photoList';

const createPhoto = (id, minute, fields) => ({
  id,
  takenAt: `2026-05-01T10:${minute}:00Z`,
  source: 'camera',
  ...fields,
});

const createList = ({hasMore = false} = {}) =>
  appendPage(
    [],
    {items: [createPhoto('c', 30), createPhoto('b', 20)], hasMore},
    '1',
  );

const getIds = list => list.items.map(photo => photo.id);

it('inserts a new photo in capture order', () => {
  const list = applyChanges(createList(), {items: [createPhoto('x', 25)]}, {});

  expect(getIds(list)).toEqual(['c', 'x', 'b']);
});

it('replaces a changed photo', () => {
  const hidden = createPhoto('b', 20, {isHidden: true});

  const list = applyChanges(createList(), {items: [hidden]}, {});

  expect(list.items).toEqual([createPhoto('c', 30), hidden]);
});

it('removes a deleted photo', () => {
  const list = applyChanges(createList(), {deletedIds: ['c']}, {});

  expect(getIds(list)).toEqual(['b']);
});

it('ignores a photo outside the filter', () => {
  const items = [createPhoto('x', 40, {source: 'ftp'})];

  const list = applyChanges(createList(), {items}, {source: 'camera'});

  expect(getIds(list)).toEqual(['c', 'b']);
});

it('removes an approved photo from a review list', () => {
  const items = [createPhoto('c', 30, {status: 'ready', isApproved: true})];

  const list = applyChanges(createList(), {items}, {awaitingReview: true});

  expect(getIds(list)).toEqual(['b']);
});

it('leaves a photo older than the loaded pages to the next page', () => {
  const items = [createPhoto('a', 10)];

  const list = applyChanges(createList({hasMore: true}), {items}, {});

  expect(getIds(list)).toEqual(['c', 'b']);
});

it('lists a photo once when a page repeats it', () => {
  const page = {items: [createPhoto('b', 20), createPhoto('a', 10)]};

  const list = appendPage(createList().items, page, '1');

  expect(getIds(list)).toEqual(['c', 'b', 'a']);
});
