"""The public web page of a listing. It renders the response that a guest gets from the API."""

from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path
from django.views.decorators.http import require_safe

from trato.core.text import format_pesos, format_thousands
from trato.marketplace.api.listing_detail import ListingDetailSerializer
from trato.marketplace.selectors.public_listings import get_listing_detail

CONTENT_SECURITY_POLICY = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'"


@require_safe
def render_shared_listing(request: HttpRequest, listing_id: UUID) -> HttpResponse:
    try:
        listing = get_listing_detail(listing_id, viewer=None)
    except Http404:
        response = render(request, "sharing/unavailable.html", status=404)
    else:
        detail = ListingDetailSerializer(listing, context={"request": request, "viewer": None}).data
        context = {
            "listing": detail,
            "asking_price": format_pesos(detail["asking_price"]),
            "top_bid_amount": format_pesos(detail["top_bid_amount"]),
            "km": format_thousands(detail["km"]),
        }
        response = render(request, "sharing/listing.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


urlpatterns = [path("l/<uuid:listing_id>", render_shared_listing, name="shared-listing")]
