from django.urls import include, path

# Django tries these in order, so the busiest come first.
urlpatterns = [
    path("", include("trato.marketplace.urls")),
    path("", include("trato.core.urls")),
    path("", include("trato.catalog.urls")),
    path("", include("trato.accounts.urls")),
    path("", include("trato.catalog_editing.urls")),
    path("", include("trato.pricing.operator_api")),
    path("", include("trato.pricing.urls")),
    path("", include("trato.notifications.urls")),
    path("", include("trato.credit.urls")),
    path("", include("trato.documents.urls")),
    path("", include("trato.moderation.urls")),
    path("", include("trato.account_deletion.urls")),
]

handler400 = "trato.core.error_views.render_bad_request"
handler404 = "trato.core.error_views.render_not_found"
handler500 = "trato.core.error_views.render_server_error"
