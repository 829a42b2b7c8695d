"""Celery autodiscovery imports this package only, so it imports every task module."""

from trato.marketplace.tasks import dealer_offers, introductions, listings

__all__ = ["dealer_offers", "introductions", "listings"]
