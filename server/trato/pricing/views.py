from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.core.requests import parse_query
from trato.pricing.guide import calculate_price_guide
from trato.pricing.rating import calculate_suspicious_threshold
from trato.pricing.selectors import list_price_references
from trato.pricing.serializers import PriceGuideQuerySerializer, PriceGuideSerializer


class PriceGuideView(APIView):
    permission_classes = (AllowAny,)

    @extend_schema(parameters=[PriceGuideQuerySerializer], responses=PriceGuideSerializer)
    def get(self, request: Request) -> Response:
        query = parse_query(PriceGuideQuerySerializer, request)
        references = list_price_references(
            make_name=query.pop("make"), model_name=query.pop("model"), year=query["year"]
        )
        guide = calculate_price_guide(
            reference_prices=[reference.median_price for reference in references], **query
        )
        prices = guide.prices if guide else None
        body = {
            "sources": references,
            "factors": guide,
            "prices": prices,
            "suspicious_below_price": calculate_suspicious_threshold(prices) if prices else None,
        }
        return Response(PriceGuideSerializer(body).data)
