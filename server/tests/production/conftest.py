import pytest

from tests.support.production import Deployment


@pytest.fixture(scope="session")
def deployment(stack, tmp_path_factory):
    return Deployment(stack, tmp_path_factory.mktemp("deployment"))


@pytest.fixture(scope="module")
def api(deployment):
    with deployment.use_api() as api:
        yield api


@pytest.fixture
def client(api, _empty_stores):
    """Makes the `account` and `event` fixtures call the production process."""
    return api.client
