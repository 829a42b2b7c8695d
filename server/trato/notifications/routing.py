from django.urls import path

from trato.notifications.consumers import LiveEventConsumer

websocket_urlpatterns = [path("live", LiveEventConsumer.as_asgi())]  # type: ignore[arg-type]
