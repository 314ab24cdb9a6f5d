import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {createAccount, createClient, createJpeg} from '../support/api';
import {openPhoto, renderEventDetail} from '../support/eventDetail';
import {press} from '../support/interactions';

const PAGE_SIZE = 60;

let account;
let event;

const uploadPhoto = (fileName, fields) =>
  account.uploadPhoto(event.id, {fileName, ...fields});
const renderGallery = () => renderEventDetail({account, event, tab: 'Gallery'});
const findTile = name => screen.findByRole('button', {name});
const queryTile = name => screen.queryByRole('button', {name});

const listFileNames = async () => {
  const {items} = await account.api.get(`/events/${event.id}/photos`);
  return items.map(photo => photo.fileName);
};

beforeEach(async () => {
  account = await createAccount({credits: 10});
  event = await account.createEvent();
});

describe('the gallery', () => {
  it('shows a photo that arrives while it is open', async () => {
    await renderGallery();
    await screen.findByText('No photos yet');

    await uploadPhoto('A.JPG');

    expect(await findTile('A.JPG')).toBeOnTheScreen();
  });

  it('loads a failed thumbnail again when the network returns', async () => {
    const photo = await uploadPhoto('A.JPG');
    const {setOnline} = await renderGallery();
    const thumbnail = (await findTile('A.JPG')).findByType(Image);
    await setOnline(false);
    await act(async () => thumbnail.props.onError());
    expect(thumbnail.props.source).toBeNull();

    await setOnline(true);

    expect(thumbnail.props.source.uri).toContain(photo.id);
  });

  it('leads to Connect camera while it is empty', async () => {
    await renderGallery();

    await press('Shoot');

    expect(await screen.findByText('Find camera')).toBeOnTheScreen();
  });

  it('leads from the empty FTP filter to the FTP login', async () => {
    await renderGallery();

    await press('FTP', 'radio');
    await press('FTP access');

    expect(await screen.findByText('Create FTP login')).toBeOnTheScreen();
  });

  it('drops a photo that is deleted elsewhere', async () => {
    const photo = await uploadPhoto('A.JPG');
    await renderGallery();
    await findTile('A.JPG');

    await account.api.delete(`/photos/${photo.id}`);

    await waitFor(() => expect(queryTile('A.JPG')).not.toBeOnTheScreen());
  });

  it('loads the next page at the end of the grid', async () => {
    await account.api.post('/credits/redeem', {code: 'DEV1000'});
    await uploadPhoto('OLDEST.JPG', {takenAt: '2020-01-01T00:00:00Z'});
    const data = await createJpeg({width: 32, height: 32});
    await Promise.all(
      Array.from({length: PAGE_SIZE}, () =>
        account.uploadPhoto(event.id, {data}),
      ),
    );
    await renderGallery();
    await screen.findAllByLabelText(/^DSC_/);
    const getGrid = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

    fireEvent(getGrid(), 'endReached');

    await waitFor(() =>
      expect(getGrid().props.data.at(-1).fileName).toBe('OLDEST.JPG'),
    );
  });

  it('filters by source', async () => {
    await uploadPhoto('CAMERA.JPG');
    await uploadPhoto('IMPORT.JPG', {source: 'import'});
    await renderGallery();

    await press('Imported', 'radio');

    expect(await findTile('IMPORT.JPG')).toBeOnTheScreen();
    expect(queryTile('CAMERA.JPG')).toBeNull();
  });

  it('shows an imported photo', async () => {
    const {services} = await renderGallery();
    services.importPicker.selection = [
      {fileName: 'CARD.JPG', data: await createJpeg()},
    ];

    await press('Import');
    await press(/Files/);

    expect(await findTile('CARD.JPG')).toBeOnTheScreen();
  });

  it('deletes the selected photos', async () => {
    await Promise.all(
      ['A.JPG', 'B.JPG', 'C.JPG'].map(name => uploadPhoto(name)),
    );
    await renderGallery();

    await press('Select photos');
    await press('A.JPG', 'checkbox');
    await press('C.JPG', 'checkbox');
    await press('Delete selected');
    await press('Delete');

    await screen.findByText('2 photos deleted');
    expect(await listFileNames()).toEqual(['B.JPG']);
  });

  it('opens a link to a ZIP of the originals', async () => {
    const data = await createJpeg();
    await uploadPhoto('A.JPG', {data});
    const {services} = await renderGallery();

    await press('Export photos');
    await press(/Originals/);

    await waitFor(() => expect(services.linking.openedUrls).toHaveLength(1));
    const archive = await createClient().get(services.linking.openedUrls[0], {
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(archive).includes(data)).toBe(true);
  });
});

describe('the viewer', () => {
  const openViewer = async fileName => {
    await renderGallery();
    await openPhoto(fileName);
  };
  const findTitle = name => screen.findByRole('heading', {name});

  const uploadTwoPhotos = async () => {
    await uploadPhoto('OLD.JPG', {takenAt: '2026-05-01T10:00:00Z'});
    await uploadPhoto('NEW.JPG', {takenAt: '2026-05-01T11:00:00Z'});
  };

  it('moves to the next photo', async () => {
    await uploadTwoPhotos();
    await openViewer('NEW.JPG');

    await press('Next photo');

    expect(await findTitle('OLD.JPG')).toBeOnTheScreen();
  });

  it('shows the camera metadata', async () => {
    const exif = {
      IFD0: {Make: 'NIKON CORPORATION', Model: 'NIKON Z 6_2'},
      IFD2: {ExposureTime: '1/250', FNumber: '18/10', ISOSpeedRatings: '400'},
    };
    await uploadPhoto('A.JPG', {data: await createJpeg({exif})});
    await openViewer('A.JPG');

    await press('Details');

    expect(await screen.findByText('NIKON Z 6_2')).toBeOnTheScreen();
    expect(screen.getByText('f/1.8 · 1/250 s · ISO 400')).toBeOnTheScreen();
  });

  it('hides a photo with one tap', async () => {
    const {id} = await uploadPhoto('A.JPG');
    await openViewer('A.JPG');

    await press('Hide');

    await screen.findByText('Hidden from guests');
    expect(await account.api.get(`/photos/${id}`)).toMatchObject({
      isHidden: true,
    });
  });

  it('sets the cover photo', async () => {
    const {id} = await uploadPhoto('A.JPG');
    await openViewer('A.JPG');

    await press('Set as cover');

    await screen.findByText('Cover photo');
    expect(await account.api.get(`/events/${event.id}`)).toMatchObject({
      coverPhotoId: id,
    });
  });

  it('shows the next photo after a deletion', async () => {
    await uploadTwoPhotos();
    await openViewer('NEW.JPG');

    await press('Delete');
    await screen.findByText('Delete this photo?');
    await press('Delete');

    expect(await findTitle('OLD.JPG')).toBeOnTheScreen();
    expect(await listFileNames()).toEqual(['OLD.JPG']);
  });

  it('closes when its only photo is deleted', async () => {
    const {id} = await uploadPhoto('A.JPG');
    await openViewer('A.JPG');

    await account.api.delete(`/photos/${id}`);

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });
});
