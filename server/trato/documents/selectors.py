from typing import IO

from django.core.files.storage import storages
from django.db.models import QuerySet

from trato.accounts.models import User
from trato.documents.models import DocumentSet


def list_document_sets(*, owner: User) -> QuerySet[DocumentSet]:
    return DocumentSet.objects.filter(owner=owner).order_by("-generated_at")


def open_document(*, document_set: DocumentSet, kind: str) -> IO[bytes]:
    return storages["private"].open(document_set.get_file_path(kind))
