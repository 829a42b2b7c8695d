from django.db import transaction

from dev.seed.credit import seed_credit
from dev.seed.dealers import seed_dealers
from dev.seed.deals import seed_deals
from dev.seed.listings import seed_listings
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import mark_notifications_delivered
from dev.seed.users import seed_users


@transaction.atomic
def seed_database() -> None:
    seed_users()
    seed_listings()
    seed_deals()
    seed_dealers()
    seed_credit()
    seed_moderation()
    mark_notifications_delivered()
