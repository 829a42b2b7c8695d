"""Seeded random sequences of API requests. Any request may be refused; none may be a 5xx."""

from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from hypothesis.strategies import booleans, integers, sampled_from
from rest_framework.test import APIClient

from tests.faults.invariants import assert_marketplace_invariants
from tests.fuzzing import SEED, get_example_count
from trato.accounts.tests.factories import DealerFactory, OperatorFactory, UserFactory
from trato.accounts.tokens import create_token
from trato.marketplace.models import Bid, Consignment, DealerOffer, Introduction
from trato.marketplace.tasks.dealer_offers import expire_overdue_dealer_offers
from trato.marketplace.tests.dealer_factories import DealerOfferFactory, OptedInListingFactory
from trato.marketplace.tests.factories import create_bid
from trato.marketplace.tests.listing_requests import build_listing_body

EXAMPLE_COUNT = get_example_count(default=20)

# An index into users or into rows, newest first. A stale row tests the services' rechecks.
INDEXES = integers(0, 2)
ROLES = sampled_from(["bidder", "dealer", "seller"])


class MarketplaceMachine(RuleBasedStateMachine):
    def __init__(self, time_machine):
        super().__init__()
        self.time_machine = time_machine
        self.savepoint_id = transaction.savepoint()
        self.operator = OperatorFactory()
        self.buyers = UserFactory.create_batch(3)
        self.dealers = DealerFactory.create_batch(3)
        self.add_listing()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def add_listing(self):
        self.listing = OptedInListingFactory()
        self.seller = self.listing.seller
        create_bid(self.listing, 10_000_000)
        DealerOfferFactory(listing=self.listing)

    def send_request(self, user, method, path, body=None):
        user.refresh_from_db()
        if user.deleted_at is None:
            client = APIClient(headers={"Authorization": f"Bearer {create_token(user)}"})
            assert getattr(client, method)(path, body).status_code < 500
        self.listing.refresh_from_db()
        # The rows of an ended listing stay reachable through INDEXES.
        if self.listing.status in ("sold", "withdrawn"):
            self.add_listing()

    def find_row(self, model, index):
        rows = list(model.objects.order_by("-created_at")[: index + 1])
        return rows[-1] if rows else None

    def find_user(self, index, role):
        users = {
            "bidder": self.find_row(Bid, index).bidder,
            "dealer": self.find_row(DealerOffer, index).author,
            "seller": self.seller,
        }
        return users[role]

    @invariant()
    def assert_invariants(self):
        assert_marketplace_invariants()

    @rule(action=sampled_from(["pause", "resume"]))
    def pause_or_resume_listing(self, action):
        self.send_request(self.seller, "post", f"/me/listings/{self.listing.id}/{action}")

    @rule(km=sampled_from([48_300, 50_000]), millions=integers(15, 50), is_confirmed=booleans())
    def edit_listing(self, km, millions, is_confirmed):
        body = build_listing_body(
            self.seller,
            plate=self.listing.plate,
            km=km,
            asking_price=millions * 1_000_000,
            confirms_ending_offers=is_confirmed,
        )
        self.send_request(self.seller, "put", f"/me/listings/{self.listing.id}", body)

    @rule()
    def delete_listing(self):
        self.send_request(self.seller, "delete", f"/me/listings/{self.listing.id}")

    @rule(has_failed=booleans())
    def reopen_listing(self, has_failed):
        if has_failed:
            self.advance_introduction(0, "fail", is_buyer=True)
        self.send_request(self.seller, "post", f"/listings/{self.listing.id}/reopen")

    @rule(index=INDEXES, increment=sampled_from([1_000_000, 100_001, 100_000, 60_000_000]))
    def place_bid(self, index, increment):
        body = {"amount": self.listing.top_bid_amount + increment}
        self.send_request(self.buyers[index], "post", f"/listings/{self.listing.id}/bids", body)

    @rule(index=INDEXES, action=sampled_from(["accept", "decline", "withdraw"]))
    def decide_bid(self, index, action):
        bid = self.find_row(Bid, index)
        user = bid.bidder if action == "withdraw" else bid.listing.seller
        self.send_request(user, "post", f"/bids/{bid.id}/{action}")

    @rule(method=sampled_from(["put", "delete"]))
    def set_dealer_opt_in(self, method):
        self.send_request(self.seller, method, f"/listings/{self.listing.id}/dealer-opt-in")

    @rule(index=INDEXES, millions=integers(30, 32), day_count=integers(0, 7))
    def submit_dealer_offer(self, index, millions, day_count):
        valid_until = timezone.localdate() + timedelta(days=day_count)
        body = {"amount": millions * 1_000_000, "valid_until": valid_until}
        path = f"/listings/{self.listing.id}/dealer-offers"
        self.send_request(self.dealers[index], "post", path, body)

    @rule(index=INDEXES, action=sampled_from(["choose", "withdraw"]))
    def decide_dealer_offer(self, index, action):
        offer = self.find_row(DealerOffer, index)
        user = offer.author if action == "withdraw" else offer.listing.seller
        self.send_request(user, "post", f"/dealer-offers/{offer.id}/{action}")

    @rule(index=INDEXES, action=sampled_from(["deactivate", "reactivate"]))
    def set_partner_activity(self, index, action):
        partner_id = self.find_row(DealerOffer, index).partner_id
        self.send_request(self.operator, "post", f"/operator/partners/{partner_id}/{action}")

    @rule(is_approved=booleans())
    def request_consignment(self, is_approved):
        self.send_request(self.seller, "post", f"/listings/{self.listing.id}/consignment")
        if is_approved:
            self.decide_consignment(0, "approve")

    @rule(index=INDEXES, action=sampled_from(["approve", "reject", "remove", "close"]))
    def decide_consignment(self, index, action):
        if consignment := self.find_row(Consignment, index):
            path = f"/operator/consignments/{consignment.id}/{action}"
            self.send_request(self.operator, "post", path, {"note": "No.", "sale_price": 9_000_000})

    @rule(index=INDEXES)
    def cancel_consignment(self, index):
        if consignment := self.find_row(Consignment, index):
            path = f"/consignments/{consignment.id}/cancel"
            self.send_request(consignment.listing.seller, "post", path)

    @rule(index=INDEXES, action=sampled_from(["fail", "close", "contacted"]), is_buyer=booleans())
    def advance_introduction(self, index, action, is_buyer):
        if introduction := self.find_row(Introduction, index):
            user = introduction.buyer if is_buyer else introduction.seller
            self.send_request(user, "post", f"/introductions/{introduction.id}/{action}")

    @rule(index=INDEXES, role=ROLES)
    def delete_account(self, index, role):
        self.send_request(self.find_user(index, role), "delete", "/me")

    @rule(index=INDEXES, role=ROLES, method=sampled_from(["put", "delete"]))
    def set_suspension(self, index, role, method):
        path = f"/operator/suspensions/{self.find_user(index, role).id}"
        self.send_request(self.operator, method, path, {"reason": "Estafa."})

    @rule(has_task_run=booleans())
    def advance_four_days(self, has_task_run):
        self.time_machine.shift(timedelta(days=4))
        if has_task_run:
            expire_overdue_dealer_offers()


@pytest.mark.fuzz
@pytest.mark.django_db
def test_any_sequence_of_requests_keeps_the_invariants(time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z")

    run_state_machine_as_test(
        seed(SEED)(lambda: MarketplaceMachine(time_machine)),
        settings=settings(
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=20,
            database=None,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        ),
    )
