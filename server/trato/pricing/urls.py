from django.urls import path

from trato.pricing import views

urlpatterns = [
    path("price-reference", views.PriceGuideView.as_view()),
]
