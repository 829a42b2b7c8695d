import json
from uuid import uuid4

import pytest
from django.utils.http import urlsafe_base64_encode
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from trato.core.pagination import KeysetPagination
from trato.marketplace.models import Listing
from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


def list_paginated_ids(queryset, url="/rows"):
    ids = []
    while url:
        paginator = KeysetPagination()
        paginator.page_size = 2
        page = paginator.paginate_queryset(queryset, Request(APIRequestFactory().get(url)))
        ids += [row.id for row in page]
        url = paginator.next_url
    return ids


@pytest.mark.parametrize("ordering", ["year", "-year", "asking_price", "-published_at"])
def test_pages_hold_each_tied_row_once(ordering):
    listings = ListingFactory.create_batch(5)

    ids = list_paginated_ids(Listing.objects.order_by(ordering))

    assert sorted(ids) == sorted(listing.id for listing in listings)


@pytest.mark.parametrize("cursor", ["x", "W10", "bnVsbA", "WyJhIiwiYiJd", "%00"])
def test_malformed_cursor_is_rejected(cursor):
    with pytest.raises(ValidationError, match="invalid_cursor"):
        list_paginated_ids(Listing.objects.order_by("year"), f"/rows?cursor={cursor}")


def test_cursor_time_outside_utc_is_rejected():
    key = ["2027-01-01T00:00:00+23:00", str(uuid4())]
    cursor = urlsafe_base64_encode(json.dumps(key).encode())

    with pytest.raises(ValidationError, match="invalid_cursor"):
        list_paginated_ids(Listing.objects.order_by("published_at"), f"/rows?cursor={cursor}")
