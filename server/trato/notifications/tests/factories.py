from trato.core.text import LocalizedText
from trato.notifications.models import Category, Notification
from trato.notifications.service import NotificationTemplate, Target, notify_users


def create_notification(user, *, category=Category.BIDS, needs_answer=True, amount="$ 1"):
    template = NotificationTemplate(
        category=category,
        title=LocalizedText(es="Oferta de {amount}", en="Bid of {amount}"),
        body=LocalizedText(es="Respóndela.", en="Answer it."),
        needs_answer=needs_answer,
    )
    target = Target("BidsInbox", {"listingId": "listing-1"})
    (notification_id,) = notify_users([user], template, target, amount=amount)
    return Notification.objects.get(id=notification_id)
