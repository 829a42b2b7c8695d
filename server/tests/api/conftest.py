from dataclasses import replace

import pytest

from tests.api.dataset import create_dataset
from tests.api.requests import roll_back_changes
from trato.documents.tests.uploads import upload_document_set


@pytest.fixture(scope="module")
def module_dataset(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), roll_back_changes():
        yield create_dataset()


@pytest.fixture
def dataset(module_dataset, create_client):
    """Add the buyer's document set, whose files live in each test's own storage."""
    document_set = upload_document_set(create_client(module_dataset.users["buyer"])).json()
    document_ids = {"document_set": document_set["id"], "document_kind": "sale_contract"}
    return replace(module_dataset, ids=module_dataset.ids | document_ids)
