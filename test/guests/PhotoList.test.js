import PhotoList from '../../server/shutterbeam/guests/web/gallery/PhotoList';

const createPhoto = (hour, version = 1) => ({
  id: `photo-${hour}`,
  takenAt: `2027-01-10T${hour}:00:00+07:00`,
  version,
});

const createList = (hours, hasMore = false) => {
  const list = new PhotoList();
  list.appendPage({items: hours.map(hour => createPhoto(hour)), hasMore});
  return list;
};

const addPhotos = (list, ...items) =>
  list.applyChanges({items, removedIds: []});

const removePhoto = (list, {id}) =>
  list.applyChanges({items: [], removedIds: [id]});

it('merges a late upload by its capture time', () => {
  const list = createList([18, 16]);
  addPhotos(list, createPhoto(17));

  list.mergeNewPhotos();

  expect(list.photos).toEqual([18, 17, 16].map(hour => createPhoto(hour)));
});

it('updates a regraded photo in place without announcing it', () => {
  const list = createList([18]);

  addPhotos(list, createPhoto(18, 2));

  expect([list.photos, list.listNewPhotos()]).toEqual([
    [createPhoto(18, 2)],
    [],
  ]);
});

it('does not announce a photo that belongs to a later page', () => {
  const list = createList([18], true);

  addPhotos(list, createPhoto(12));

  expect(list.listNewPhotos()).toEqual([]);
});

it('does not announce a photo that a page has brought meanwhile', () => {
  const list = createList([18], true);
  addPhotos(list, createPhoto(12));

  list.appendPage({items: [createPhoto(12)], hasMore: false});

  expect(list.listNewPhotos()).toEqual([]);
});

it('does not announce a photo outside the filter', () => {
  const list = new PhotoList();
  list.reset(photo => photo.id !== createPhoto(19).id);
  list.appendPage({items: [createPhoto(18)], hasMore: false});

  addPhotos(list, createPhoto(19));

  expect(list.listNewPhotos()).toEqual([]);
});

it('withdraws a new photo that is hidden before the guest asks for it', () => {
  const list = createList([18]);
  addPhotos(list, createPhoto(19));

  removePhoto(list, createPhoto(19));

  expect(list.listNewPhotos()).toEqual([]);
});

it('leaves a removed photo out of a page that was already on its way', () => {
  const list = createList([18], true);
  removePhoto(list, createPhoto(17));

  list.appendPage({items: [createPhoto(17)], hasMore: false});

  expect(list.photos).toEqual([createPhoto(18)]);
});

it('announces a photo that is unhidden', () => {
  const list = createList([18, 17]);
  removePhoto(list, createPhoto(18));

  addPhotos(list, createPhoto(18));

  expect(list.listNewPhotos()).toEqual([createPhoto(18)]);
});
