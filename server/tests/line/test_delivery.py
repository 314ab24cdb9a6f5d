from concurrent.futures import ThreadPoolExecutor

import pytest

from shutterbeam.core.redis_client import get_redis
from shutterbeam.line import tasks
from tests.line.support import list_image_messages
from tests.support.faces import SELFIE, STRANGER

WINDOW_SECONDS = 120


def test_existing_matches_are_sent_on_linking(guest, line_event):
    photo_ids = line_event.add_matches(2)
    guest.link()

    assert sorted(guest.list_received_photo_ids()) == sorted(photo_ids)


def test_the_first_match_after_linking_is_sent_at_once(linked_guest, line_event):
    photo_id = line_event.add_match()

    assert linked_guest.list_received_photo_ids() == [photo_id]


def test_twelve_matches_go_out_in_three_pushes_and_alert_once(guest, line_event):
    line_event.add_matches(12)
    guest.link()

    assert guest.list_message_types() == [["text", *["image"] * 4], ["image"] * 5, ["image"] * 3]
    is_silent = [push["body"]["notificationDisabled"] for push in guest.list_pushes()]
    assert is_silent == [False, True, True]


def test_later_matches_wait_for_the_batch_window(linked_guest, line_event, advance_time):
    line_event.add_matches(2)
    advance_time(WINDOW_SECONDS / 2)

    assert len(linked_guest.list_pushes()) == 1


def test_matches_within_one_window_share_a_push(linked_guest, line_event, advance_time):
    line_event.add_matches(3)
    advance_time(WINDOW_SECONDS)

    assert linked_guest.list_message_types() == [["text", "image"], ["text", "image", "image"]]


def test_a_later_batch_omits_the_text_when_it_would_cost_a_push(
    linked_guest, line_event, advance_time
):
    line_event.add_matches(6)
    advance_time(WINDOW_SECONDS)

    assert linked_guest.list_message_types()[1:] == [["image"] * 5]


def test_a_shorter_window_applies_to_waiting_matches(linked_guest, line_event, run_tasks):
    line_event.add_matches(2)
    line_event.save_settings(batchWindowSeconds=0)
    run_tasks()

    assert len(linked_guest.list_pushes()) == 2


def test_the_text_starts_with_the_photographers_message(linked_guest, line_event):
    line_event.save_settings(messageText="ขอบคุณ {event} <3")
    line_event.add_match()

    assert linked_guest.get_first_text().startswith("ขอบคุณ {event} <3\n\nSee all your photos:")


def test_the_default_text_is_in_the_guests_language(guest, line_event, client):
    client.cookies.set("language", "ja")
    guest.link()
    line_event.add_match()

    assert guest.get_first_text().startswith("「Spring Gala」の写真をお届けします。")


def test_the_texts_link_opens_my_photos_in_any_browser(linked_guest, line_event, client):
    photo_id = line_event.add_match()
    client.cookies.clear()
    client.get(linked_guest.get_received_link())

    matches = client.get(f"{linked_guest.share_url}/my-photos").json()["matches"]
    assert [photo["id"] for photo in matches] == [photo_id]


def test_a_match_below_the_line_threshold_is_not_sent(linked_guest, line_event):
    line_event.add_match(similarity=0.62)

    assert linked_guest.list_requests() == []


def test_a_confirmed_match_is_sent(linked_guest, line_event, run_tasks):
    photo_id = line_event.add_match(similarity=0.52)
    line_event.confirm(linked_guest.face, photo_id)
    run_tasks()

    assert linked_guest.list_received_photo_ids() == [photo_id]


def test_a_photo_hidden_while_it_waits_is_not_sent(linked_guest, line_event, advance_time):
    first_id, hidden_id = line_event.add_matches(2)
    line_event.update_photo(hidden_id, isHidden=True)
    advance_time(WINDOW_SECONDS)

    assert linked_guest.list_received_photo_ids() == [first_id]


def test_a_photo_in_review_is_sent_only_once_approved(linked_guest, line_event, run_tasks):
    line_event.update(reviewEnabled=True)
    photo_id = line_event.add_match()
    assert linked_guest.list_requests() == []

    line_event.update_photo(photo_id, isApproved=True)
    run_tasks()

    assert linked_guest.list_received_photo_ids() == [photo_id]


@pytest.mark.parametrize("switch", ["lineEnabled", "shareEnabled"])
def test_nothing_is_sent_until_the_switch_is_on_again(linked_guest, line_event, run_tasks, switch):
    line_event.update(**{switch: False})
    photo_id = line_event.add_match()
    run_tasks("line.recover_delivery")
    assert linked_guest.list_requests() == []

    line_event.update(**{switch: True})
    run_tasks("line.recover_delivery")

    assert linked_guest.list_received_photo_ids() == [photo_id]


def test_nothing_is_pushed_after_an_unfollow(linked_guest, line_event):
    linked_guest.change_friendship(False)
    line_event.add_match()

    assert linked_guest.list_requests() == []
    assert line_event.list_outcomes() == []


def test_a_guest_gets_their_photos_when_they_add_the_friend(guest, line_event):
    photo_id = line_event.add_match()
    guest.link(is_friend=False)
    guest.change_friendship(True)

    assert guest.list_received_photo_ids() == [photo_id]


def test_another_persons_selfie_on_the_same_browser_sends_nothing_to_the_linked_account(
    linked_guest, line_event, run_tasks
):
    line_event.add_faces(STRANGER)
    line_event.search_embedding(STRANGER, linked_guest.face.id)
    run_tasks("line.recover_delivery")

    assert linked_guest.list_requests() == []


def test_delivery_continues_after_another_persons_selfie_on_the_same_browser(
    linked_guest, line_event
):
    line_event.search_embedding(STRANGER, linked_guest.face.id)
    photo_id = line_event.add_match()

    assert linked_guest.list_received_photo_ids() == [photo_id]


def take_second_selfie(guest):
    guest.event.search_embedding(SELFIE, guest.face.id)


def reapply_preset(guest):
    guest.event.account.post(f"/events/{guest.event.id}/reapply").raise_for_status()


def link_again(guest):
    guest.unlink()
    guest.link()


def delete_face_data_and_link_again(guest):
    guest.client.delete(f"{guest.share_url}/face-search").raise_for_status()
    guest.event.account.run_tasks("line.delete_unused_data")
    guest.search()
    guest.link()


@pytest.mark.parametrize(
    "repeat", [take_second_selfie, reapply_preset, link_again, delete_face_data_and_link_again]
)
def test_a_guest_never_gets_a_photo_twice(linked_guest, line_event, advance_time, repeat):
    photo_id = line_event.add_match()
    repeat(linked_guest)
    advance_time(WINDOW_SECONDS, "line.recover_delivery")

    assert linked_guest.list_received_photo_ids() == [photo_id]


def test_concurrent_workers_send_each_photo_once(guest, line_event):
    photo_ids = line_event.add_matches(6)
    guest.finish_login(guest.consent())

    def deliver(_worker_index):
        tasks.deliver_matches(str(line_event.id))
        tasks.push_sends(str(line_event.id), guest.user_id)

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(deliver, range(4)))

    assert sorted(guest.list_received_photo_ids()) == sorted(photo_ids)


def test_a_waiting_batch_survives_a_redis_flush(linked_guest, line_event, run_tasks, advance_time):
    photo_ids = line_event.add_matches(2)
    get_redis().flushdb()
    run_tasks.pending_messages.clear()
    run_tasks("line.recover_delivery")
    advance_time(WINDOW_SECONDS)

    assert linked_guest.list_received_photo_ids() == photo_ids


@pytest.fixture
def sent_image(linked_guest, line_event, client):
    """The id of a photo that was pushed, and its two URLs."""
    photo_id = line_event.add_match()
    [message] = list_image_messages(linked_guest.list_pushes()[0])
    client.cookies.clear()
    return photo_id, [message["originalContentUrl"], message["previewImageUrl"]]


def test_image_urls_serve_jpeg_without_the_events_pin(sent_image, line_event, client):
    line_event.update(accessMode="pin", pin="2468")

    assert [client.get(url).headers["content-type"] for url in sent_image[1]] == ["image/jpeg"] * 2


def test_an_altered_image_url_is_refused(sent_image, client):
    assert client.get(sent_image[1][0].replace("/images/", "/images/x")).status_code == 404


def test_an_image_url_cannot_name_the_original(sent_image, client):
    assert client.get(sent_image[1][0].replace("graded.jpg", "original.jpg")).status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/photos/{photo_id}", None),
        ("PUT", "/photos/{photo_id}", {"isHidden": True}),
        ("PUT", "/events/{event_id}", {"shareEnabled": False}),
        ("POST", "/events/{event_id}/share-link", None),
        ("DELETE", "/events/{event_id}", None),
    ],
)
def test_image_urls_stop_when_the_photo_is_withheld(
    sent_image, line_event, account, client, method, path, body
):
    photo_id, urls = sent_image
    url = path.format(photo_id=photo_id, event_id=line_event.id)
    account.request(method, url, json=body).raise_for_status()

    assert [client.get(url).status_code for url in urls] == [404, 404]
