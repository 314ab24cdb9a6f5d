from contextlib import ExitStack
from uuid import UUID

import pytest

from dev.processes import is_port_open
from shutterbeam.core.database import get_engine
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.redis_client import get_redis
from shutterbeam.guests.access import Credentials
from shutterbeam.guests.live import channel, queries
from shutterbeam.guests.live.listener import ACCESS_ENDED_CODE, MAX_PENDING_MESSAGES, Listener
from shutterbeam.guests.settings import get_guest_settings
from shutterbeam.photos import service as photo_service
from tests.guests.support import (
    ADMIRAL,
    ASTRONAUT,
    list_ids,
    receive_close_code,
    receive_next,
    receive_until,
)

TRY_AGAIN_LATER_CODE = 1013


@pytest.fixture(autouse=True)
def _disable_polling(monkeypatch):
    """Polling would hide a lost notification."""
    monkeypatch.setattr(channel, "POLL_SECONDS", 3600)


@pytest.fixture
def connect(guest):
    """Return a function that opens a socket and waits until it is up to date."""
    with ExitStack() as sockets:

        def open_socket(query=""):
            socket = sockets.enter_context(guest.connect(query))
            receive_next(socket, "summary")
            return socket

        yield open_socket


def set_hidden(account, photo, is_hidden):
    account.put(f"/photos/{photo['id']}", json={"isHidden": is_hidden}).raise_for_status()


def receive_pending_types(socket, event):
    """Return the types of the messages that precede a new slideshow notice."""
    publish_event_change(UUID(event["id"]), "slideshow")
    return [message["type"] for message in receive_until(socket, "slideshow")[:-1]]


def test_a_new_photo_arrives_as_it_is_listed(account, event, guest, connect):
    socket = connect()

    account.add_photo(event)

    assert receive_next(socket, "photos")["items"] == guest.list_photos()


def test_a_hidden_photo_is_removed(account, photo, connect):
    socket = connect()

    set_hidden(account, photo, True)

    assert receive_next(socket, "photos")["removedIds"] == [photo["id"]]


def test_a_deleted_photo_is_removed(account, photo, connect):
    socket = connect()

    account.delete(f"/photos/{photo['id']}")

    assert receive_next(socket, "photos")["removedIds"] == [photo["id"]]


def test_a_photo_uploaded_as_hidden_is_never_sent(account, event, connect):
    socket = connect()

    account.add_photo(event, isHidden="true")

    assert receive_next(socket, "photos")["items"] == []


def test_the_summary_follows_the_photo_count(account, event, photo, connect):
    socket = connect()

    account.add_photo(event)

    assert receive_next(socket, "summary")["photoCount"] == 2


def test_another_events_photo_is_not_sent(account, event, connect):
    socket = connect()

    account.add_photo(account.create_event())

    assert "photos" not in receive_pending_types(socket, event)


def test_a_reconnecting_page_catches_up(account, event, guest, photo):
    revision = guest.get("/photos").json()["revision"]
    new_photo = account.add_photo(event)
    set_hidden(account, photo, True)

    with guest.connect(f"?since={revision}") as socket:
        message = receive_next(socket, "photos")

    assert (list_ids(message["items"]), message["removedIds"]) == ([new_photo["id"]], [photo["id"]])


def test_a_page_that_is_too_far_behind_is_reset(account, event, guest, photo, monkeypatch):
    monkeypatch.setattr(queries, "MAX_CHANGE_COUNT", 1)
    account.add_photo(event)

    with guest.connect("?since=0") as socket:
        assert socket.receive_json() == {"type": "reset"}


def test_the_query_count_does_not_grow_with_the_sockets(account, photo, connect, statements):
    def count_change_queries(sockets, is_hidden):
        statements.clear()
        set_hidden(account, photo, is_hidden)
        for socket in sockets:
            receive_next(socket, "summary")
        return sum("FROM photo_tombstones" in statement for statement in statements)

    sockets = [connect()]
    count_for_one = count_change_queries(sockets, True)
    sockets += [connect() for _ in range(19)]

    assert (count_for_one, count_change_queries(sockets, False)) == (1, 1)


def test_all_sockets_share_one_redis_subscription(event, connect):
    sockets = [connect() for _ in range(3)]
    receive_pending_types(sockets[0], event)

    assert len(get_redis().client_list(_type="pubsub")) == 1


def test_an_open_socket_holds_no_database_connection(connect):
    connect()

    assert get_engine().pool.checkedout() == 0


def test_a_change_during_a_redis_restart_arrives_afterwards(account, photo, connect, stack):
    socket = connect()
    stack.processes.kill("redis")
    try:
        set_hidden(account, photo, True)
    finally:
        stack.start_process("redis")
        stack.processes.wait_until(lambda: is_port_open("127.0.0.1", stack.ports.redis), "Redis")

    assert receive_next(socket, "photos")["removedIds"] == [photo["id"]]


def test_polling_delivers_a_change_whose_notification_was_lost(
    account, photo, connect, monkeypatch
):
    monkeypatch.setattr(channel, "POLL_SECONDS", 0.05)
    monkeypatch.setattr(photo_service, "publish_event_change", lambda *_arguments: None)
    socket = connect()

    set_hidden(account, photo, True)

    assert receive_next(socket, "photos")["removedIds"] == [photo["id"]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "", {"shareEnabled": False}),
        ("PUT", "", {"accessMode": "pin", "pin": "2468"}),
        ("POST", "/share-link", None),
        ("DELETE", "", None),
    ],
    ids=["disabled", "PIN added", "reset", "event deleted"],
)
def test_losing_access_closes_the_socket(account, event, connect, method, path, body):
    socket = connect()

    account.request(method, f"/events/{event['id']}{path}", json=body).raise_for_status()

    assert receive_close_code(socket) == ACCESS_ENDED_CODE


def test_revoking_the_slideshow_token_closes_its_socket(account, event, connect):
    slideshow_url = account.update_event(event, accessMode="pin", pin="2468")["slideshowUrl"]
    socket = connect(slideshow_url[slideshow_url.index("?") :])

    account.post(f"/events/{event['id']}/slideshow-token")

    assert receive_close_code(socket) == ACCESS_ENDED_CODE


@pytest.mark.parametrize("setting", ["guest_max_sockets", "guest_max_sockets_per_event"])
def test_a_socket_past_the_limit_is_told_to_try_later(guest, connect, monkeypatch, setting):
    monkeypatch.setattr(get_guest_settings(), setting, 1)
    connect()

    with guest.connect() as socket:
        assert receive_close_code(socket) == TRY_AGAIN_LATER_CODE


def test_a_guest_who_stops_reading_is_closed_instead_of_buffered():
    listener = Listener(Credentials("slug"), revision=0)

    for _ in range(10 * MAX_PENDING_MESSAGES):
        listener.send("message")

    pending_items = [listener.outbox.get_nowait() for _ in range(listener.outbox.qsize())]
    assert pending_items == ["message"] * MAX_PENDING_MESSAGES + [TRY_AGAIN_LATER_CODE]


@pytest.fixture
def searched_socket(account, event, guest, connect):
    account.update_event(event, faceSearchEnabled=True)
    guest.search(ASTRONAUT)
    socket = connect()
    receive_next(socket, "matches")
    return socket


def test_a_guest_is_told_of_a_new_match(account, event, guest, searched_socket):
    photo = account.add_photo(event, ASTRONAUT)

    receive_next(searched_socket, "matches")

    assert list_ids(guest.get("/my-photos").json()["matches"]) == [photo["id"]]


def test_a_guest_is_not_told_of_other_peoples_photos(account, event, searched_socket):
    account.add_photo(event, ADMIRAL)

    # Match notices follow the slideshow notice of their update, so two rounds see them all.
    message_types = receive_pending_types(searched_socket, event)
    message_types += receive_pending_types(searched_socket, event)

    assert "matches" not in message_types
