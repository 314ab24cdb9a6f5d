import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {createAccount, createJpeg} from '../support/api';
import {renderEventDetail} from '../support/eventDetail';
import {press} from '../support/interactions';

let account;
let event;

const fetchEvent = () => account.api.get(`/events/${event.id}`);
const renderTab = tab => renderEventDetail({account, event, tab});

beforeEach(async () => {
  account = await createAccount({credits: 10});
  event = await account.createEvent({timeZone: 'Asia/Bangkok'});
});

describe('Overview', () => {
  it('counts uploaded photos', async () => {
    await account.uploadPhoto(event.id);
    await account.uploadPhoto(event.id);

    await renderTab('Overview');

    expect(await screen.findByLabelText('Uploaded: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 2')).toBeOnTheScreen();
  });

  it('charts uploads by the hour of the event’s time zone', async () => {
    const {createdAt} = await account.uploadPhoto(event.id);
    const bangkokHour = (new Date(createdAt).getUTCHours() + 7) % 24;

    await renderTab('Overview');

    const name = new RegExp(`^0?${bangkokHour}:00: 1 photo$`);
    expect(await screen.findByRole('img', {name})).toBeOnTheScreen();
  });

  it('counts a photo that is still on the phone as pending, and lists it', async () => {
    const {services, setOnline} = await renderTab('Gallery');
    await screen.findByText('No photos yet');
    await setOnline(false);
    services.importPicker.selection = [
      {fileName: 'CARD.JPG', data: await createJpeg()},
    ];
    await press('Import');
    await press(/Files/);

    await press('Overview');
    await press('Pending: 1');

    expect(await screen.findByText('CARD.JPG')).toBeOnTheScreen();
  });

  it('counts the originals that are still to send', async () => {
    await account.uploadPhoto(event.id, {
      variant: 'proxy',
      originalSha256: 'a'.repeat(64),
    });

    await renderTab('Overview');

    expect(
      await screen.findByText('1 original still to send'),
    ).toBeOnTheScreen();
  });

  it('says so when the event was deleted elsewhere', async () => {
    await account.api.delete(`/events/${event.id}`);

    await renderTab('Overview');

    expect(
      await screen.findByRole('button', {name: 'Back to Events'}),
    ).toBeOnTheScreen();
  });
});

describe('Sessions', () => {
  beforeEach(async () => {
    const sessionId = randomUUID();
    await account.api.put(`/sessions/${sessionId}`, {
      eventId: event.id,
      cameraBrand: 'nikon',
      cameraModel: 'Z 6II',
      transport: 'usb',
      startedAt: '2026-05-01T10:00:00Z',
      endedAt: '2026-05-01T11:30:00Z',
    });
    await account.uploadPhoto(event.id, {sessionId, fileName: 'INSIDE.JPG'});
    await account.uploadPhoto(event.id, {fileName: 'OUTSIDE.JPG'});
    await renderTab('Sessions');
  });

  it('lists times, camera, transport and counts', async () => {
    const card = await screen.findByRole('button', {name: /Nikon Z 6II/});

    expect(card).toHaveTextContent(/17:00 – 18:30.*1 photo.*USB.*1 ready/s);
  });

  it('opens only the photos of a session', async () => {
    await press(/Nikon Z 6II/);

    expect(await screen.findByLabelText('INSIDE.JPG')).toBeOnTheScreen();
    expect(screen.queryByLabelText('OUTSIDE.JPG')).toBeNull();
  });
});

describe('Share', () => {
  it('copies the link', async () => {
    const {services} = await renderTab('Share');

    await press('Copy link');

    await screen.findByText('Link copied');
    expect(services.clipboard.copy).toHaveBeenCalledWith(event.shareUrl);
  });

  it('explains a denied photo permission and still shares', async () => {
    const {services} = await renderTab('Share');
    services.photoLibrary.isWriteGranted = false;

    await press('Save QR to Photos');
    await screen.findByText(/Allow Shutterbeam to add to Photos/);
    await press('Share link');

    expect(services.sharing.share).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining(event.shareUrl),
      }),
    );
  });

  it.each([true, false])(
    'has a face search notice only with face search: %s',
    async faceSearchEnabled => {
      await account.api.put(`/events/${event.id}`, {faceSearchEnabled});

      await renderTab('Share');

      await screen.findByText('Copy link');
      const notice = screen.queryByText(/analyzed for face search/);
      expect(notice !== null).toBe(faceSearchEnabled);
    },
  );

  it('enables the same link again', async () => {
    await account.api.put(`/events/${event.id}`, {shareEnabled: false});
    await renderTab('Share');

    await press('Enable link');

    await screen.findByText('Copy link');
    expect(await fetchEvent()).toMatchObject({
      shareEnabled: true,
      shareUrl: event.shareUrl,
    });
  });

  it('shows the new link after a reset', async () => {
    await renderTab('Share');

    await press('Reset link');
    await screen.findByText('Reset the link?');
    await press('Reset link');

    await screen.findByText('New link created');
    const {shareSlug} = await fetchEvent();
    expect(shareSlug).not.toBe(event.shareSlug);
    expect(
      await screen.findByText(shareSlug, {exact: false}),
    ).toBeOnTheScreen();
  });
});
