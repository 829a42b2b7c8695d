from django.urls import path

from trato.accounts import views

urlpatterns = [
    path("auth/request", views.CodeRequestView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me/language", views.LanguageView.as_view()),
    path("me/contacts", views.ContactLinkView.as_view()),
]
