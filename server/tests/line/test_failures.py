import httpx
import pytest

from shutterbeam.core.redis_client import get_redis
from shutterbeam.line import messaging_client, sending
from shutterbeam.line.settings import get_line_settings
from tests.support.responses import get_error

RETRY_SECONDS = sending.RETRY_DELAY.total_seconds()
LEASE_SECONDS = sending.LEASE_DURATION.total_seconds()
SENT = ("sent", None)


class WorkerCrashError(Exception):
    pass


def count_distinct_requests(guest):
    return len({(push["retryKey"], str(push["body"])) for push in guest.list_requests()})


@pytest.fixture
def failed_photo_id(linked_guest, line_event, advance_time):
    """A photo whose send failed twice with an unknown outcome."""
    linked_guest.fail_pushes("server_error", "server_error")
    photo_id = line_event.add_match()
    advance_time(RETRY_SECONDS)
    return photo_id


def test_a_500_is_retried_with_the_same_key_and_body(linked_guest, line_event, advance_time):
    linked_guest.fail_pushes("server_error")
    line_event.add_match()
    line_event.save_settings(messageText="Changed between the attempts")
    advance_time(RETRY_SECONDS)

    assert line_event.list_outcomes() == [SENT]
    assert (len(linked_guest.list_requests()), count_distinct_requests(linked_guest)) == (2, 1)


def test_two_failures_end_the_send(failed_photo_id, linked_guest, line_event, advance_time):
    advance_time(3600, "line.recover_delivery")

    assert line_event.list_outcomes() == [("failed", "server_error")]
    assert len(linked_guest.list_requests()) == 2


def test_two_refused_connections_end_the_send(linked_guest, line_event, advance_time, monkeypatch):
    def refuse_connection(*_arguments, **_options):
        raise httpx.ConnectError("Connection refused")

    monkeypatch.setattr(messaging_client, "call_api", refuse_connection)
    line_event.add_match()
    advance_time(RETRY_SECONDS)

    assert line_event.list_outcomes() == [("failed", "unreachable")]


def test_a_failed_send_notifies_the_photographer(failed_photo_id, line_event):
    assert line_event.list_notifications() == [("line_send_failed", 1)]


def test_a_timeout_after_acceptance_ends_sent_without_a_second_delivery(
    linked_guest, line_event, advance_time, monkeypatch
):
    linked_guest.fail_pushes("timeout_after_acceptance")
    with monkeypatch.context() as patch:
        patch.setattr(get_line_settings(), "line_timeout_seconds", 1)
        photo_id = line_event.add_match()
    assert line_event.list_outcomes() == [("pending", None)]

    advance_time(RETRY_SECONDS)

    assert line_event.list_outcomes() == [SENT]
    assert linked_guest.list_received_photo_ids() == [photo_id]


@pytest.mark.parametrize("crashing_step", ["push_messages", "record_outcome"])
def test_a_worker_crash_neither_loses_nor_repeats_a_photo(
    guest, line_event, advance_time, monkeypatch, crashing_step
):
    def crash(*_arguments):
        raise WorkerCrashError

    photo_id = line_event.add_match()
    with monkeypatch.context() as patch:
        patch.setattr(sending, crashing_step, crash)
        with pytest.raises(WorkerCrashError):
            guest.link()
    advance_time(LEASE_SECONDS, "line.recover_delivery")

    assert line_event.list_outcomes() == [SENT]
    assert guest.list_received_photo_ids() == [photo_id]


def test_a_retry_survives_a_redis_flush(linked_guest, line_event, run_tasks, advance_time):
    linked_guest.fail_pushes("server_error")
    line_event.add_match()
    get_redis().flushdb()
    run_tasks.pending_messages.clear()
    advance_time(RETRY_SECONDS, "line.recover_delivery")

    assert line_event.list_outcomes() == [SENT]


def test_later_pushes_of_a_batch_wait_for_a_retry(guest, line_event, advance_time):
    line_event.add_matches(5)
    guest.fail_pushes("server_error")
    guest.link()
    advance_time(RETRY_SECONDS)

    assert [types[0] for types in guest.list_message_types()] == ["text", "image"]


@pytest.mark.parametrize("failure", ["rate_limit", "quota_reserved"])
def test_a_temporary_429_backs_off_without_using_the_retry(
    linked_guest, line_event, advance_time, failure
):
    linked_guest.fail_pushes(failure, failure, "server_error")
    line_event.add_match()
    for seconds in (2, 4, RETRY_SECONDS):
        advance_time(seconds)

    assert line_event.list_outcomes() == [SENT]


def test_a_rate_limit_that_persists_ends_the_send(linked_guest, line_event, advance_time):
    linked_guest.fail_pushes(*["rate_limit"] * 6)
    line_event.add_match()
    for delay in sending.RATE_LIMIT_DELAYS:
        advance_time(delay.total_seconds())

    assert line_event.list_outcomes() == [("failed", "rate_limited")]


@pytest.mark.parametrize(
    ("failure", "error", "notification_kind"),
    [
        ("monthly_limit", "quota_exhausted", "line_quota_exhausted"),
        ("invalid_token", "channel_refused", "line_send_failed"),
        ("invalid_message", "message_refused", "line_send_failed"),
    ],
)
def test_a_permanent_refusal_fails_at_once(
    linked_guest, line_event, failure, error, notification_kind
):
    linked_guest.fail_pushes(failure)
    line_event.add_match()

    assert line_event.list_outcomes() == [("failed", error)]
    assert line_event.list_notifications() == [(notification_kind, 1)]


def test_a_photo_hidden_after_a_refused_attempt_is_left_out(guest, line_event, advance_time):
    kept_id, hidden_id = line_event.add_matches(2)
    guest.fail_pushes("rate_limit")
    guest.link()
    line_event.update_photo(hidden_id, isHidden=True)
    advance_time(RETRY_SECONDS)

    assert guest.list_received_photo_ids() == [kept_id]


def hide_photo(guest, photo_id):
    guest.event.update_photo(photo_id, isHidden=True)


def switch_line_off(guest, _photo_id):
    guest.event.update(lineEnabled=False)


def reset_link(guest, _photo_id):
    guest.event.account.post(f"/events/{guest.event.id}/share-link").raise_for_status()


def unlink(guest, _photo_id):
    guest.unlink()


@pytest.mark.parametrize("interrupt", [hide_photo, switch_line_off, reset_link, unlink])
def test_a_stored_request_is_not_repeated_once_it_is_outdated(
    linked_guest, line_event, advance_time, interrupt
):
    linked_guest.fail_pushes("server_error")
    interrupt(linked_guest, line_event.add_match())
    advance_time(RETRY_SECONDS)

    assert line_event.list_outcomes() == [("failed", "interrupted")]
    assert len(linked_guest.list_requests()) == 1


def test_a_retry_of_a_deleted_event_does_nothing(linked_guest, line_event, account, advance_time):
    linked_guest.fail_pushes("server_error")
    line_event.add_match()
    account.delete(f"/events/{line_event.id}").raise_for_status()
    advance_time(RETRY_SECONDS)

    assert len(linked_guest.list_requests()) == 1


def test_a_resend_repeats_a_request_whose_outcome_is_unknown(
    failed_photo_id, linked_guest, line_event
):
    line_event.resend_latest()

    assert line_event.list_outcomes() == [SENT]
    assert count_distinct_requests(linked_guest) == 1


def test_resending_a_sent_push_sends_nothing(linked_guest, line_event):
    line_event.add_match()
    line_event.resend_latest()

    assert len(linked_guest.list_requests()) == 1


def test_a_resend_is_refused_once_line_has_forgotten_the_retry_key(
    failed_photo_id, line_event, advance_time
):
    advance_time(24 * 3600)

    assert get_error(line_event.resend_latest()) == (409, "line_unsafe_resend")


def test_a_refused_push_can_be_resent_days_later(linked_guest, line_event, advance_time):
    linked_guest.fail_pushes("monthly_limit")
    photo_id = line_event.add_match()
    advance_time(5 * 24 * 3600)
    line_event.resend_latest()

    assert linked_guest.list_received_photo_ids() == [photo_id]


@pytest.mark.parametrize(
    ("interrupt", "code"),
    [
        (hide_photo, "line_nothing_to_resend"),
        (unlink, "line_nothing_to_resend"),
        (switch_line_off, "line_unavailable"),
    ],
)
def test_a_refused_resend_names_its_cause(
    failed_photo_id, linked_guest, line_event, interrupt, code
):
    interrupt(linked_guest, failed_photo_id)

    assert get_error(line_event.resend_latest()) == (409, code)


def test_resending_all_skips_what_may_not_be_sent(linked_guest, line_event, account, run_tasks):
    line_event.save_settings(batchWindowSeconds=0)
    linked_guest.fail_pushes("monthly_limit", "monthly_limit")
    hidden_id, kept_id = line_event.add_matches(2)
    line_event.update_photo(hidden_id, isHidden=True)

    response = account.post(f"{line_event.path}/resend")
    run_tasks()

    assert response.json() == {"resentCount": 1}
    assert linked_guest.list_received_photo_ids() == [kept_id]
