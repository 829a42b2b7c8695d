from django.urls import path

from trato.catalog import views

urlpatterns = [
    path("catalog/makes", views.MakeListView.as_view()),
    path("catalog/models", views.VehicleModelListView.as_view()),
    path("catalog/cities", views.CityListView.as_view()),
    path("catalog/regulatory-rates", views.CurrentRateListView.as_view()),
]
