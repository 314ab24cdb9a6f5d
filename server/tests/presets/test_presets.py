from concurrent.futures import ThreadPoolExecutor

import pytest

from shutterbeam.presets.starters import STARTER_PRESETS


def list_names(account):
    return [preset["name"] for preset in account.get("/presets").json()["items"]]


@pytest.fixture
def preset(account):
    body = {"name": "Ballroom", "adjustments": {"exposure": 18}, "filter": "warm"}
    return account.post("/presets", json=body).raise_for_status().json()


def test_new_account_has_the_starter_presets(account):
    assert list_names(account) == list(STARTER_PRESETS)


def test_concurrent_first_requests_create_the_starters_once(account):
    with ThreadPoolExecutor(4) as executor:
        name_lists = list(executor.map(list_names, [account] * 4))

    assert name_lists == [list(STARTER_PRESETS)] * 4


def test_deleted_starters_do_not_return(account):
    for starter in account.get("/presets").json()["items"]:
        account.delete(f"/presets/{starter['id']}")

    assert list_names(account) == []


def test_new_preset_is_listed_first(account, preset):
    assert account.get("/presets").json()["items"][0] == preset


def test_omitted_adjustments_are_zero(preset):
    assert sorted(preset["adjustments"].values()) == [0] * 13 + [18]


def test_update_changes_only_what_is_sent(account, preset):
    path = f"/presets/{preset['id']}"

    account.put(path, json={"adjustments": {"grain": 30}, "filterStrength": 40})

    updated = account.get(path).json()
    assert updated["adjustments"] == preset["adjustments"] | {"grain": 30}
    assert (updated["name"], updated["filter"], updated["filterStrength"]) == (
        "Ballroom",
        "warm",
        40,
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "   "},
        {"name": "x" * 81},
        {"adjustments": {"exposure": 101}},
        {"adjustments": {"exposure": "NaN"}},
        {"adjustments": {"exposur": 10}},
        {"filter": "lomo"},
        {"filterStrength": -1},
    ],
)
def test_invalid_preset_returns_422(account, fields):
    assert account.post("/presets", json={"name": "Ballroom", **fields}).status_code == 422


def test_deleting_a_preset_clears_it_from_its_events(account, preset):
    event = account.create_event(defaultPresetId=preset["id"])

    account.delete(f"/presets/{preset['id']}")

    assert account.get(f"/events/{event['id']}").json()["defaultPresetId"] is None


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("GET", "/thumbnail")]
)
def test_preset_of_another_user_returns_403(create_account, preset, method, suffix):
    response = create_account().request(method, f"/presets/{preset['id']}{suffix}", json={})

    assert response.status_code == 403
