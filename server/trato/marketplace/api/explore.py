from rest_framework.views import APIView


class ExploreView(APIView):
    """GET /listings."""
