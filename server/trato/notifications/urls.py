from django.urls import path

from trato.notifications import views

urlpatterns = [
    path("me/notifications", views.NotificationListView.as_view()),
    path("me/notifications/summary", views.UnreadSummaryView.as_view()),
    path("me/notifications/read-all", views.MarkAllReadView.as_view()),
    path("me/notifications/<uuid:notification_id>/read", views.MarkReadView.as_view()),
    path("me/notification-settings", views.NotificationSettingsView.as_view()),
]
