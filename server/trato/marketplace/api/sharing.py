"""The public web page of a listing. It renders the response that a guest gets from the API."""

from uuid import UUID

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path
from django.views.decorators.http import require_safe

from trato.core.text import format_pesos, format_thousands
from trato.marketplace.api.listing_detail import ListingDetailSerializer
from trato.marketplace.selectors.public_listings import get_listing_detail
from trato.marketplace.sharing.papers import list_declared_papers
from trato.marketplace.sharing.typeface import load_encoded_fonts

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; font-src data:; style-src 'unsafe-inline'"
)


@require_safe
def render_shared_listing(request: HttpRequest, listing_id: UUID) -> HttpResponse:
    base_context = {"fonts": load_encoded_fonts(), "store_urls": _get_store_urls()}
    try:
        listing = get_listing_detail(listing_id, viewer=None)
    except Http404:
        response = render(request, "sharing/unavailable.html", base_context, status=404)
    else:
        detail = ListingDetailSerializer(listing, context={"request": request, "viewer": None}).data
        context = {
            **base_context,
            "listing": detail,
            "papers": list_declared_papers(listing),
            "asking_price": format_pesos(detail["asking_price"]),
            "top_bid_amount": format_pesos(detail["top_bid_amount"]),
            "km": format_thousands(detail["km"]),
        }
        response = render(request, "sharing/listing.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def _get_store_urls() -> dict[str, str]:
    store_urls = {"Google Play": settings.PLAY_STORE_URL, "App Store": settings.APP_STORE_URL}
    return {name: url for name, url in store_urls.items() if url}


urlpatterns = [path("l/<uuid:listing_id>", render_shared_listing, name="shared-listing")]
