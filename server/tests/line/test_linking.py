import json

import pytest
from authlib.integrations.httpx_client import OAuthError
from pydantic import SecretStr, ValidationError
from sqlalchemy import select

from shutterbeam.line import links, login_client
from shutterbeam.line.models import LineAccount, LineLogin
from shutterbeam.line.settings import LineSettings, get_line_settings
from tests.line.support import LineEvent, LineGuest, read_query
from tests.support.responses import get_error


def open_confirmation(guest):
    """Finish the login in a browser without cookies, and return the confirmation's URL."""
    callback_url = guest.consent()
    guest.client.cookies.clear()
    return guest.open_url(callback_url).headers["location"]


def test_a_guest_is_linked_after_line_login(guest):
    guest.link()

    assert guest.get_link_state() == "linked"


def test_the_authorization_url_offers_the_friendship(guest):
    assert read_query(guest.start_login())["bot_prompt"] == "aggressive"


def test_only_a_retry_disables_auto_login(guest):
    assert "disable_auto_login" not in read_query(guest.start_login())
    assert read_query(guest.start_login("?retry"))["disable_auto_login"] == "true"


def test_a_cancelled_login_links_nothing(guest):
    assert guest.finish_login(guest.consent(is_cancelled=True)) == "cancelled"
    assert guest.get_link_state() == "unlinked"


def test_a_forged_state_fails_the_browsers_own_login(guest):
    callback_url = guest.consent()
    forged_url = callback_url.replace(read_query(callback_url)["state"], "forged")

    assert guest.finish_login(forged_url) == "failed"
    assert guest.get_link_state() == "unlinked"


@pytest.mark.parametrize("query", ["state=forged&code=1", "state=%00", ""])
def test_a_callback_without_a_login_shows_the_expired_page(client, query):
    response = client.get(f"/line/callback?{query}")

    assert response.status_code == 404
    assert "This LINE sign-in has expired" in response.text


def test_a_state_works_once(guest):
    callback_url = guest.consent()
    guest.finish_login(callback_url)

    assert guest.open_url(callback_url).status_code == 404


def test_a_login_expires(guest, advance_time):
    callback_url = guest.consent()
    advance_time(31 * 60)

    assert guest.open_url(callback_url).status_code == 404


def test_an_expired_login_is_deleted(guest, line_event, advance_time):
    guest.start_login()
    advance_time(31 * 60, "line.delete_unused_data")

    assert line_event.count_rows(LineLogin) == 0


def test_a_code_of_another_login_fails_its_pkce_check(guest):
    other_code = read_query(guest.consent())["code"]
    state = read_query(guest.start_login())["state"]

    assert guest.finish_login(f"/line/callback?state={state}&code={other_code}") == "failed"


@pytest.mark.parametrize(
    "claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "https://example.com"}, {"exp": 1}]
)
def test_an_invalid_id_token_fails_the_login(guest, claims):
    assert guest.finish_login(guest.consent(claims=json.dumps(claims))) == "failed"


def test_a_callback_in_another_browser_asks_before_linking(guest):
    page = guest.open_url(open_confirmation(guest))

    assert f"will go to {guest.name} on LINE" in page.text
    assert guest.get_link_state() == "unlinked"


def test_confirming_links_the_guest_and_opens_their_photos_in_that_browser(guest, client):
    client.post(open_confirmation(guest), data={"answer": "confirm"})

    assert client.get(f"{guest.share_url}/my-photos").json()["line"]["state"] == "linked"


def test_declining_links_nothing_and_ends_the_login(guest, client):
    url = open_confirmation(guest)
    client.post(url, data={"answer": "decline"})

    assert client.post(url, data={"answer": "confirm"}).status_code == 404
    assert guest.get_link_state() == "unlinked"


def test_a_display_name_stays_text_on_the_confirmation(guest):
    guest.name = "<b>Guest</b>"

    assert "&lt;b&gt;Guest" in guest.open_url(open_confirmation(guest)).text


def test_linking_needs_a_face_search(guest, client):
    client.cookies.clear()

    assert guest.open_url(f"{guest.share_url}/line").status_code == 404


def test_no_login_starts_while_line_is_off(guest, line_event):
    line_event.update(lineEnabled=False)

    assert read_query(guest.start_login()) == {"tab": "mine", "line": "failed"}


def test_linking_is_not_offered_without_a_channel(guest, remove_channel):
    remove_channel()

    assert guest.get_link_state() == "unavailable"


def test_a_linked_guest_sees_that_line_is_off(linked_guest, line_event):
    line_event.update(lineEnabled=False)

    assert linked_guest.get_link_state() == "paused"


def test_a_guest_who_declined_the_friendship_is_asked_for_it(guest):
    guest.link(is_friend=False)

    assert guest.get_link_state() == "not_friend"


def test_a_link_from_a_second_search_replaces_the_first(linked_guest, line_event):
    linked_guest.search()
    linked_guest.link()

    assert line_event.get("/statistics")["linkedGuestCount"] == 1


def unlink(guest):
    guest.unlink()


def delete_face_data(guest):
    guest.client.delete(f"{guest.share_url}/face-search").raise_for_status()


def switch_face_search_off(guest):
    guest.event.update(faceSearchEnabled=False)


def delete_event(guest):
    guest.event.account.delete(f"/events/{guest.event.id}").raise_for_status()


@pytest.mark.parametrize(
    "end_link", [unlink, delete_face_data, switch_face_search_off, delete_event]
)
def test_the_end_of_the_last_link_deauthorizes_and_deletes_the_account(
    linked_guest, line_event, run_tasks, end_link
):
    end_link(linked_guest)
    run_tasks("line.delete_unused_data")

    assert not linked_guest.get_user()["isAuthorized"]
    assert line_event.count_rows(LineAccount) == 0


@pytest.fixture
def refused_guest(linked_guest, database, monkeypatch):
    """A guest who has unlinked, and whose deauthorization LINE always refuses."""
    refused_token = database.get(LineAccount, linked_guest.user_id).refresh_token
    deauthorize_user = login_client.deauthorize_user

    def refuse_one_user(refresh_token):
        if refresh_token == refused_token:
            raise OAuthError("invalid_request")
        deauthorize_user(refresh_token)

    monkeypatch.setattr(login_client, "deauthorize_user", refuse_one_user)
    linked_guest.unlink()
    return linked_guest


def test_a_refused_deauthorization_does_not_keep_other_accounts(
    refused_guest, line_event, stand_ins_url, database, run_tasks
):
    other_guest = LineGuest(line_event, stand_ins_url)
    other_guest.link()
    other_guest.unlink()
    run_tasks("line.delete_unused_data")

    assert database.scalars(select(LineAccount.line_user_id)).all() == [refused_guest.user_id]


def test_a_refused_deauthorization_keeps_the_account_only_until_its_token_expires(
    refused_guest, database, advance_time
):
    advance_time(links.REFRESH_TOKEN_LIFETIME.total_seconds(), "line.delete_unused_data")

    assert database.scalars(select(LineAccount)).all() == []


def test_an_unlinked_account_is_deleted_after_the_channel_is_removed(
    linked_guest, line_event, remove_channel, run_tasks
):
    linked_guest.unlink()
    remove_channel()
    run_tasks("line.delete_unused_data")

    assert line_event.count_rows(LineAccount) == 0


@pytest.mark.parametrize("end_link", [unlink, delete_face_data])
def test_nothing_is_sent_after_the_link_ends(linked_guest, line_event, end_link):
    end_link(linked_guest)
    line_event.add_match()

    assert linked_guest.list_requests() == []


def test_an_account_stays_authorized_while_another_event_links_it(
    linked_guest, account, database, stand_ins_url, run_tasks
):
    LineGuest(LineEvent(account, database), stand_ins_url).link(name=linked_guest.name)
    linked_guest.unlink()
    run_tasks("line.delete_unused_data")

    assert linked_guest.get_user()["isAuthorized"]


def test_an_unfollow_makes_the_guest_unreachable(linked_guest):
    linked_guest.send_webhook("unfollow")

    assert linked_guest.get_link_state() == "not_friend"


def test_an_outdated_webhook_event_is_ignored(linked_guest):
    linked_guest.send_webhook("unfollow", age_seconds=3600).raise_for_status()

    assert linked_guest.get_link_state() == "linked"


def test_a_forged_webhook_is_refused(linked_guest):
    response = linked_guest.send_webhook("unfollow", secret="another secret")

    assert get_error(response) == (403, "invalid_signature")
    assert linked_guest.get_link_state() == "linked"


def test_a_server_without_a_channel_refuses_a_webhook_signed_with_the_empty_secret(
    guest, monkeypatch
):
    monkeypatch.setattr(get_line_settings(), "line_messaging_channel_secret", SecretStr(""))

    assert guest.send_webhook("follow", secret="").status_code == 403


@pytest.mark.parametrize("event_type", ["follow", "message"])
def test_a_webhook_about_an_unknown_user_is_acknowledged(guest, event_type):
    assert guest.send_webhook(event_type).status_code == 200


def test_incomplete_credentials_name_what_is_missing(stack, monkeypatch):
    monkeypatch.delenv("LINE_MESSAGING_ACCESS_TOKEN")

    with pytest.raises(ValidationError, match="also needs LINE_MESSAGING_ACCESS_TOKEN"):
        LineSettings()
