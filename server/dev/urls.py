from django.conf import settings
from django.urls import path
from django.views.static import serve

from config import urls as production
from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production.urlpatterns,
    path("dev/messages", views.MessageListView.as_view()),
    path("dev/sessions", views.SessionView.as_view()),
    path("dev/listings/<uuid:listing_id>/backdate", views.ListingBackdateView.as_view()),
    path("media/<path:path>", serve, {"document_root": settings.MEDIA_ROOT}),
]
