from django.urls import path

from trato.catalog_editing import views

urlpatterns = [
    path("operator/catalog/makes", views.MakeListView.as_view()),
    path("operator/catalog/makes/<int:make_id>", views.MakeView.as_view()),
    path("operator/catalog/models", views.VehicleModelListView.as_view()),
    path("operator/catalog/models/<int:model_id>", views.VehicleModelView.as_view()),
    path("operator/regulatory-rates", views.RateListView.as_view()),
    path("operator/regulatory-rates/<int:rate_id>", views.RateView.as_view()),
]
