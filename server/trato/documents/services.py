from __future__ import annotations

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.files import File
from django.core.files.storage import storages
from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import get_user_topic, publish_event
from trato.documents.models import DocumentKind, DocumentSet

MAX_DOCUMENT_SET_COUNT = 200


@transaction.atomic
def store_document_set(
    *,
    owner: User,
    document_set_id: UUID,
    generated_at: datetime,
    details: Mapping[str, Any],
    files: Mapping[str, File[bytes]],
) -> tuple[DocumentSet, bool]:
    """Return (the stored set, whether this call stored it).

    A repeated id returns the stored set unchanged, unless a later `generated_at` marks the upload
    as a correction, which replaces it.
    """
    lock_user(owner)
    stored_set = DocumentSet.objects.filter(id=document_set_id).first()
    if stored_set is not None:
        if stored_set.owner_id != owner.id:
            raise NotFound
        if stored_set.generated_at >= generated_at:
            return stored_set, False
        _delete_with_files([stored_set])

    if owner.document_sets.count() >= MAX_DOCUMENT_SET_COUNT:
        raise ConflictError(
            code="document_limit_reached",
            detail=f"An account stores at most {MAX_DOCUMENT_SET_COUNT} document sets.",
        )

    document_set = DocumentSet.objects.create(
        id=document_set_id, owner=owner, generated_at=generated_at, **details
    )
    for kind in DocumentKind:
        storages["private"].save(document_set.get_file_path(kind), files[kind])
    publish_event(topics=[get_user_topic(owner.id)], resource="documents")
    return document_set, True


@transaction.atomic
def delete_document_set(*, owner: User, document_set_id: UUID) -> None:
    lock_user(owner)
    _delete_with_files([get_object_or_404(owner.document_sets, id=document_set_id)])
    publish_event(topics=[get_user_topic(owner.id)], resource="documents")


@transaction.atomic
def erase_user_documents(*, user: User) -> None:
    """Delete every set of `user`, whose row the caller has locked."""
    _delete_with_files(user.document_sets.all())


def _delete_with_files(document_sets: Iterable[DocumentSet]) -> None:
    """Files are deleted after commit, so that a rollback never leaves a row without them."""
    paths: list[str] = []
    for document_set in document_sets:
        paths += map(document_set.get_file_path, DocumentKind)
        document_set.delete()

    def delete_files() -> None:
        for path in paths:
            storages["private"].delete(path)

    transaction.on_commit(delete_files, robust=True)
