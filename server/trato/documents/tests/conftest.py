import pytest

from trato.accounts.tests.factories import UserFactory


@pytest.fixture
def owner(db):
    return UserFactory()


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def count_private_files(tmp_path):
    return lambda: len(list((tmp_path / "private").rglob("*.pdf")))
