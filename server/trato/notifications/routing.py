from typing import Any

from django.urls import path

from trato.notifications.consumers import LiveEventConsumer

# Django's stubs accept only HTTP views in `path`.
live_application: Any = LiveEventConsumer.as_asgi()
websocket_urlpatterns: list[Any] = [path("live", live_application)]
