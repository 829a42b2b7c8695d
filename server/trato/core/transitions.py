from collections.abc import Collection, Mapping
from typing import Any

from trato.core.errors import ConflictError


def change_status(
    instance: Any, status: str, transitions: Mapping[Any, Collection[str]], **changes: Any
) -> None:
    """Save `status` and `changes` on a model instance, or raise 409 if `transitions` forbids it."""
    if status not in transitions.get(instance.status, ()):
        raise ConflictError(
            code="stale_status",
            detail=f"{type(instance).__name__} status cannot change from "
            f"{instance.status} to {status}.",
        )
    changes["status"] = status
    for name, value in changes.items():
        setattr(instance, name, value)
    instance.save(update_fields=list(changes))
