import hashlib
import secrets
from uuid import UUID

from trato.accounts.models import Partner, SessionToken, User
from trato.core.events import publish_event
from trato.core.query_templates import Parameter, QueryTemplate, build_instance, list_columns

SESSION_QUERY = QueryTemplate(
    SessionToken.objects.filter(key=Parameter("key")).values(
        *list_columns(SessionToken),
        *list_columns(User, prefix="user__"),
        *list_columns(Partner, prefix="user__partner__"),
    )
)


def create_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, key=_hash_token(token))
    return token


def find_session_token(token: str) -> SessionToken | None:
    """Return the token with its user and that user's partner loaded."""
    rows = SESSION_QUERY.fetch_rows(key=_hash_token(token))
    if not rows:
        return None
    session_token = build_instance(SessionToken, rows[0])
    session_token.user = user = build_instance(User, rows[0], prefix="user__")
    if user.partner_id is not None:
        user.partner = build_instance(Partner, rows[0], prefix="user__partner__")
    return session_token


def revoke_session_token(session_token: SessionToken) -> None:
    publish_event(topics=[get_session_topic(session_token.id)], resource="session")
    session_token.delete()


def get_session_topic(session_token_id: UUID) -> str:
    """The topic whose only event is the revocation of that token."""
    return f"session.{session_token_id}"


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
