import pytest
from fastapi.testclient import TestClient

from dev.seed import DEMO_EMAIL, DEMO_PASSWORD
from dev.stand_in_server import import_stand_ins
from tests.support.account import Account
from tests.support.production import API_ARGUMENTS, WORKER_ARGUMENTS

REQUIRED_SETTING_NAMES = [
    *("DATABASE_URL", "REDIS_URL", "PUBLIC_BASE_URL", "SECRET_KEY"),
    *("S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"),
]
PLACEHOLDER_SECRET = "development-only-secret-key-0123456789"
ENTRY_POINTS = {
    "api": (*API_ARGUMENTS, "--port", "0"),
    "worker": WORKER_ARGUMENTS,
    "ftp": ("shutterbeam.ftp",),
}


def test_api_is_ready_with_only_the_required_settings(client):
    assert client.get("/health/ready").status_code == 204


def test_test_login_is_refused(client):
    response = client.post("/auth/login", json={"email": DEMO_EMAIL, "password": DEMO_PASSWORD})
    assert response.status_code == 401


def test_development_promo_code_is_unknown(account):
    assert account.post("/credits/redeem", json={"code": "DEV1000"}).status_code == 404


def test_token_signed_with_the_development_secret_is_refused(client, account, app):
    with TestClient(app) as development_client:
        development_account = Account(development_client, account.run_tasks)
    assert client.get("/users/me", headers=development_account.headers).status_code == 401


@pytest.mark.parametrize("name", import_stand_ins())
def test_stand_in_is_not_served(client, name):
    assert client.get(f"/{name}").status_code == 404


def test_no_sign_in_provider_is_offered_without_its_settings(client):
    assert client.get("/auth/providers").json() == {"providers": []}


def test_other_origins_are_not_allowed(client):
    response = client.get("/health/live", headers={"Origin": "https://other.example.com"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_metrics_are_not_public(client):
    assert client.get("/metrics").status_code == 404


@pytest.mark.parametrize("entry_point", ENTRY_POINTS)
def test_placeholder_secret_stops_the_start(deployment, entry_point):
    result = deployment.run_until_exit(ENTRY_POINTS[entry_point], SECRET_KEY=PLACEHOLDER_SECRET)
    assert result.returncode != 0
    assert "SECRET_KEY must have at least 32 random characters" in result.stderr
    assert PLACEHOLDER_SECRET not in result.stderr


def test_missing_settings_stop_the_start_and_are_named(deployment):
    result = deployment.run_until_exit(ENTRY_POINTS["api"], **dict.fromkeys(REQUIRED_SETTING_NAMES))
    assert result.returncode != 0
    assert [name for name in REQUIRED_SETTING_NAMES if name.lower() not in result.stderr] == []
