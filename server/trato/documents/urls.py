from django.urls import path

from trato.documents import views

urlpatterns = [
    path("documents", views.DocumentSetCollectionView.as_view()),
    path("documents/<uuid:document_set_id>", views.DocumentSetView.as_view()),
    path("documents/<uuid:document_set_id>/files/<slug:kind>", views.DocumentFileView.as_view()),
]
