from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import Partner, User
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.text import format_pesos
from trato.marketplace.messages import dealer_offers as messages
from trato.marketplace.models import DealerOffer, Introduction, Listing
from trato.marketplace.services.acceptance import create_introduction
from trato.marketplace.services.closing import expire_dealer_offers
from trato.marketplace.services.events import publish_dealer_offer_change
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_listing_target
from trato.notifications.service import NotificationTemplate, notify_users

MAX_VALIDITY = timedelta(days=90)


@transaction.atomic
def submit_dealer_offer(
    *, dealer: User, listing_id: UUID, amount: int, valid_until: date
) -> DealerOffer:
    """Replace the firm's open offer. Repeating that offer's terms returns it unchanged."""
    lock_user(dealer)
    partner = _lock_active_partner(dealer)
    listing = lock_listing(listing_id)
    if not listing.dealer_offers_enabled:
        raise NotFound
    if listing.seller_id == dealer.id:
        raise PermissionDenied("A seller cannot offer on their own listing.", code="own_listing")
    if not listing.is_eligible_for_dealer_offers:
        raise ConflictError(code="listing_not_open", detail="The listing takes no dealer offers.")
    _validate_valid_until(valid_until)

    firm_offers = listing.dealer_offers.filter(partner=partner)
    terms = {"amount": amount, "valid_until": valid_until}
    if repeated_offer := firm_offers.filter(status=DealerOffer.Status.OPEN, **terms).first():
        return repeated_offer
    expire_dealer_offers(listing, firm_offers)
    offer = listing.dealer_offers.create(partner=partner, author=dealer, **terms)
    _notify_seller(listing, offer, messages.NEW_DEALER_OFFER)
    return offer


@transaction.atomic
def withdraw_dealer_offer(*, dealer: User, offer_id: UUID) -> DealerOffer:
    """Any of the firm's staff may withdraw. The offer becomes expired, with `is_withdrawn` set."""
    lock_user(dealer)
    partner = _lock_active_partner(dealer)
    offer = get_object_or_404(DealerOffer, id=offer_id, partner=partner)
    listing = lock_listing(offer.listing_id)
    offer.refresh_from_db()
    if offer.status == DealerOffer.Status.CHOSEN:
        raise ConflictError(code="dealer_offer_chosen", detail="The offer's status is chosen.")
    if offer.current_status == DealerOffer.Status.OPEN:
        offer.status = DealerOffer.Status.EXPIRED
        offer.is_withdrawn = True
        offer.save(update_fields=["status", "is_withdrawn"])
        _notify_seller(listing, offer, messages.DEALER_OFFER_WITHDRAWN)
    return offer


@transaction.atomic
def choose_dealer_offer(*, seller: User, offer_id: UUID) -> Introduction:
    """Choosing the same offer again returns the first introduction."""
    lock_user(seller)
    offer = get_object_or_404(DealerOffer, id=offer_id)
    listing = lock_listing(offer.listing_id, seller=seller)
    offer.refresh_from_db()
    if offer.status == DealerOffer.Status.CHOSEN:
        return offer.introduction
    if offer.current_status != DealerOffer.Status.OPEN:
        raise ConflictError(code="dealer_offer_expired", detail="The offer's status is expired.")

    offer.status = DealerOffer.Status.CHOSEN
    offer.save(update_fields=["status"])
    publish_dealer_offer_change(listing, [offer.partner_id])
    return create_introduction(listing, buyer=offer.author, amount=offer.amount, dealer_offer=offer)


def expire_partner_offers(partner: Partner) -> None:
    """Call it after saving `partner.is_active`, so that no concurrent offer is missed."""
    expire_offers_across_listings(partner.dealer_offers.all())


def expire_author_offers(author: User) -> None:
    """The caller holds the lock of `author`'s row."""
    expire_offers_across_listings(author.dealer_offers.all())


def expire_offers_across_listings(offers: QuerySet[DealerOffer]) -> None:
    """Lock each listing in ascending id order, and expire those of `offers` that are open."""
    open_offers = offers.filter(status=DealerOffer.Status.OPEN)
    for listing_id in sorted(set(open_offers.values_list("listing_id", flat=True))):
        with transaction.atomic():
            expire_dealer_offers(lock_listing(listing_id), offers.filter(listing_id=listing_id))


def _notify_seller(listing: Listing, offer: DealerOffer, template: NotificationTemplate) -> None:
    notify_users(
        [listing.seller],
        template,
        get_listing_target(listing, "DealerOffers"),
        vehicle=listing.title,
        amount=format_pesos(offer.amount),
        valid_until=offer.valid_until,
    )
    publish_dealer_offer_change(listing, [offer.partner_id])


def _lock_active_partner(dealer: User) -> Partner:
    """The row lock makes a concurrent deactivation wait, and then expire the new offer too."""
    partners = Partner.objects.select_for_update(no_key=True, of=("self",))
    partner = partners.filter(staff=dealer, kind=Partner.Kind.DEALER, is_active=True).first()
    if partner is None:
        raise PermissionDenied("The user is not staff of an active dealer.")
    return partner


def _validate_valid_until(valid_until: date) -> None:
    today = timezone.localdate()
    if not today <= valid_until <= today + MAX_VALIDITY:
        raise InvalidFieldError(
            field="valid_until",
            code="valid_until_out_of_range",
            detail=f"valid_until must be from {today} to {today + MAX_VALIDITY}.",
        )
