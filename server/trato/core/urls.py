from django.urls import path

from trato.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("config", views.ConfigView.as_view()),
]
