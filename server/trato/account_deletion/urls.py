from django.urls import path

from trato.account_deletion.views import AccountView

urlpatterns = [path("me", AccountView.as_view())]
