from datetime import timedelta

import pytest

from shutterbeam.core.database import get_current_time
from shutterbeam.credits.promo_codes import create_promo_code
from shutterbeam.credits.settings import get_credit_settings


@pytest.fixture
def buyer(create_account):
    return create_account(credits=0)


@pytest.fixture
def create_code(database):
    def create(code="SPRING", credits=10, max_uses=100, lifetime=timedelta(days=1)):
        create_promo_code(database, code, credits, max_uses, get_current_time() + lifetime)

    return create


@pytest.fixture
def change_setting(stack, monkeypatch):
    return lambda name, value: monkeypatch.setattr(get_credit_settings(), name, value)
