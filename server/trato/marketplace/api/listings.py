from django.urls import URLPattern
from rest_framework.views import APIView


class ListingCreateView(APIView):
    """POST /listings."""


urlpatterns: list[URLPattern] = []
