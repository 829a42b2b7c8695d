from django.urls import path

from trato.accounts.views import ProfileView

urlpatterns = [path("me", ProfileView.as_view())]
