import pytest
from typer.testing import CliRunner

from shutterbeam.cli import app
from tests.support.credits import list_ledger, redeem_code
from tests.support.social import SocialBrowser


def run_command(*arguments):
    return CliRunner().invoke(app, arguments, env={"COLUMNS": "300"})


def create_code(code="expo-27", credits="25", last_day="2099-12-31"):
    options = ("--credits", credits, "--max-uses", "3", "--last-day", last_day)
    return run_command("create-promo-code", code, *options)


def test_created_code_can_be_redeemed(buyer):
    create_code()

    assert redeem_code(buyer, "EXPO-27").json()["credits"] == 25


def test_list_shows_the_uses_of_each_code(buyer):
    create_code()
    redeem_code(buyer, "EXPO-27")

    row = run_command("list-promo-codes").output.splitlines()[1]

    assert row.split() == ["EXPO-27", "25", "1/3", "2099-12-31", "23:59"]


def test_existing_code_is_not_replaced(database):
    create_code()

    assert "EXPO-27 already exists" in create_code(credits="1000").output


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"code": "50%"}, "letters, digits or hyphens"),
        ({"credits": "0"}, "not in the range"),
        ({"last_day": "2020-01-01"}, "is in the past"),
    ],
)
def test_invalid_code_is_refused_with_its_reason(database, arguments, expected_message):
    assert expected_message in create_code(**arguments).output


def test_grant_appears_in_the_ledger_with_its_note(buyer):
    run_command("grant-credits", buyer.email.upper(), "40", "--note", "Welcome")

    assert list_ledger(buyer, "amount", "label") == [(40, "Welcome")]


def test_grant_accepts_a_user_id(buyer):
    run_command("grant-credits", str(buyer.id), "40")

    assert buyer.get_balance() == 40


def test_grant_to_an_unknown_address_fails(database):
    assert "no account matches" in run_command("grant-credits", "nobody@example.com", "1").output


def test_grant_to_a_shared_address_asks_for_an_id(client, buyer):
    SocialBrowser(client).sign_in("google", email=buyer.email)

    assert f"{buyer.id} (email)" in run_command("grant-credits", buyer.email, "1").output
    assert buyer.get_balance() == 0
