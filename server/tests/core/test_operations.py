import json
import logging

import pytest
from pydantic import ValidationError

from shutterbeam.core.body_limit import MAX_BODY_BYTES
from shutterbeam.core.logs import create_json_formatter
from shutterbeam.core.settings import Settings
from shutterbeam.metrics import create_registry


@pytest.fixture
def read_last_log_entry(caplog):
    caplog.set_level(logging.INFO, "shutterbeam.requests")
    caplog.handler.setFormatter(create_json_formatter())
    return lambda: json.loads(caplog.text.splitlines()[-1])


def test_readiness_succeeds_when_all_dependencies_respond(client):
    assert client.get("/health/ready").status_code == 204


def test_request_log_has_the_id_of_the_response(client, read_last_log_entry):
    response = client.get("/health/ready")
    assert read_last_log_entry()["request_id"] == response.headers["X-Request-Id"]


def test_request_log_omits_the_share_slug(client, event, read_last_log_entry):
    client.get(f"{event['shareUrl']}/photos")
    assert read_last_log_entry()["route"] == "/e/{slug}/photos"


def test_thumbnail_is_logged_only_when_it_fails(account, event, caplog):
    photo = account.add_photo(event)
    url = f"{event['shareUrl']}/photos/{photo['id']}/thumbnail"
    caplog.set_level(logging.INFO, "shutterbeam.requests")
    account.get(url)
    account.delete(f"/photos/{photo['id']}")
    account.get(url)
    statuses = [record.status for record in caplog.records if record.name == "shutterbeam.requests"]
    assert statuses == [204, 404]


@pytest.mark.parametrize("path", ["/events", "/health/live", "/unknown"])
def test_response_is_not_cacheable_by_default(account, path):
    assert account.get(path).headers["Cache-Control"] == "no-store"


def test_versioned_thumbnail_stays_cacheable(account, event):
    photo = account.add_photo(event)
    response = account.get(f"/photos/{photo['id']}/thumbnail", params={"v": photo["version"]})
    assert response.headers["Cache-Control"] == "private, max-age=31536000"


def test_oversized_json_body_returns_413(account):
    response = account.post("/events", json={"name": "x" * MAX_BODY_BYTES})
    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


@pytest.mark.parametrize(
    "secret_key", ["short", "ab" * 32, "change-me-to-a-long-random-value-0123456789"]
)
def test_weak_secret_is_refused(stack, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(secret_key=secret_key)


def test_metrics_report_the_queue_depth(account, event):
    account.run_tasks()
    account.upload(event)
    assert create_registry().get_sample_value("shutterbeam_queue_depth", {"queue": "live"}) == 1


def test_metrics_report_the_time_to_ready(account, event):
    account.add_photo(event)
    name = "shutterbeam_time_to_ready_seconds"
    assert create_registry().get_sample_value(name, {"quantile": "0.95"}) > 0
