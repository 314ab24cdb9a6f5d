import pytest

from tests.support.faces import FaceEvent


@pytest.fixture
def face_event(account, database):
    return FaceEvent(account, database)
