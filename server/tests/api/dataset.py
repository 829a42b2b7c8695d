"""One user per role, and one object of every kind in a state that its endpoints accept."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from trato.accounts.models import User
from trato.accounts.tests.factories import (
    AdvisorFactory,
    DealerFactory,
    OperatorFactory,
    UserFactory,
)
from trato.accounts.tokens import create_token
from trato.catalog.models import RegulatoryRate
from trato.credit.tests.factories import CreditApplicationFactory, LenderResponseFactory
from trato.marketplace.models import Listing
from trato.marketplace.services.consignments import approve_consignment, request_consignment
from trato.marketplace.services.dealer_offers import submit_dealer_offer
from trato.marketplace.services.inquiries import create_inquiry
from trato.marketplace.services.introductions import fail_introduction
from trato.marketplace.services.questions import answer_question, ask_question
from trato.marketplace.tests.dealer_factories import OptedInListingFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    PhotoFactory,
    create_accepted_bid_introduction,
    create_bid,
)
from trato.moderation.tests.factories import PartnerApplicationFactory, ReportFactory
from trato.pricing.tests.factories import PriceReferenceFactory

INCOMPLETE_PROFILE = {"full_name": "", "id_type": "", "id_number": "", "city": None}


@dataclass(frozen=True)
class Dataset:
    users: dict[str, User]
    tokens: dict[str, str]
    listings: dict[str, Listing]
    # Keyed by the placeholders of the endpoint table.
    ids: dict[str, object]


def create_dataset():
    users = _create_users()
    listings = _create_listings(users["seller"])
    return Dataset(
        users=users,
        tokens={role: create_token(user) for role, user in users.items()},
        listings=listings,
        ids={
            **{f"{name}_listing": listing.id for name, listing in listings.items()},
            **_create_marketplace_rows(users, listings),
            **_create_credit_rows(users),
            **_create_operator_rows(users, listings["active"]),
        },
    )


def _create_users():
    users = {
        "incomplete": UserFactory(**INCOMPLETE_PROFILE, privacy_accepted_at=None),
        "suspended": UserFactory(full_name="Ramiro Quiceno", suspended_at=timezone.now()),
        "stranger": UserFactory(full_name="Teresa Urrutia"),
        "seller": UserFactory(full_name="Sandra Zapata"),
        "bidder": UserFactory(full_name="Wilson Arango"),
        "buyer": UserFactory(full_name="Ximena Botero"),
        "applicant": UserFactory(full_name="Yesid Cifuentes"),
        "dealer": DealerFactory(full_name="Zulma Duque"),
        "other_dealer": DealerFactory(full_name="Alonso Escobar"),
        "advisor": AdvisorFactory(full_name="Beatriz Fajardo"),
        "other_advisor": AdvisorFactory(full_name="Carlos Gaviria"),
        "operator": OperatorFactory(full_name="Diana Hurtado"),
    }
    # The last operator cannot delete their account.
    OperatorFactory()
    return users


def _create_listings(seller):
    return {
        "active": OptedInListingFactory(seller=seller),
        "paused": ListingFactory(seller=seller, status="paused"),
        "draft": ListingFactory(seller=seller, status="draft", published_at=None),
        "showroom": ListingFactory(seller=seller),
        "accepted": ListingFactory(seller=seller),
        "failed": ListingFactory(seller=seller),
        "sold": ListingFactory(seller=seller, status="sold"),
        "withdrawn": ListingFactory(seller=seller, status="withdrawn"),
    }


def _create_marketplace_rows(users, listings):
    seller, bidder, buyer = users["seller"], users["bidder"], users["buyer"]
    listing, showroom_listing = listings["active"], listings["showroom"]

    question = ask_question(author=bidder, listing_id=listing.id, text="¿Tiene repuesto?")
    answer_question(seller=seller, question_id=question.id, answer="Sí.")
    consignment = request_consignment(seller=seller, listing_id=showroom_listing.id)
    approve_consignment(consignment_id=consignment.id)
    failed_introduction = create_accepted_bid_introduction(listings["failed"], buyer)
    fail_introduction(user=buyer, introduction_id=failed_introduction.id)
    create_bid(listings["accepted"], 20_000_000, bidder)
    bidder.favourites.create(listing=listing)
    offer = submit_dealer_offer(
        dealer=users["dealer"],
        listing_id=listing.id,
        amount=35_000_000,
        valid_until=timezone.localdate() + timedelta(days=7),
    )
    return {
        "bid": create_bid(listing, bidder=bidder).id,
        "offer": offer.id,
        "question": question.id,
        "approved_consignment": consignment.id,
        "requested_consignment": request_consignment(seller=seller, listing_id=listing.id).id,
        "inquiry": create_inquiry(author=bidder, listing_id=showroom_listing.id, message="Hola").id,
        "introduction": create_accepted_bid_introduction(listings["accepted"], buyer).id,
        "notification": seller.notifications.earliest("created_at").id,
        "photo": PhotoFactory(owner=seller, listing=listing).id,
    }


def _create_credit_rows(users):
    applicant, advisor = users["applicant"], users["advisor"]
    application = CreditApplicationFactory(user=applicant)
    answered_application = CreditApplicationFactory(user=applicant, status="answered")
    answerer = {"partner": advisor.partner, "advisor": advisor}
    return {
        "credit_application": application.id,
        "pending_response": LenderResponseFactory(
            application=application, status="needsInfo", message="¿Tu EPS?", **answerer
        ).id,
        "approved_response": LenderResponseFactory(
            application=answered_application, approved=True, **answerer
        ).id,
    }


def _create_operator_rows(users, listing):
    rate = RegulatoryRate.objects.create(
        kind="withholdingTax", value=1, effective_date=date(2020, 1, 1), source="DIAN"
    )
    return {
        "city": listing.city_id,
        "make": listing.make_id,
        "model": listing.model_id,
        "rate": rate.id,
        "price_reference": PriceReferenceFactory().id,
        "report": ReportFactory(listing=listing, reporter=users["bidder"]).id,
        "partner_application": PartnerApplicationFactory().id,
        "partner": users["dealer"].partner_id,
        "staff_member": users["dealer"].id,
        "bidder": users["bidder"].id,
        "suspended_user": users["suspended"].id,
    }
