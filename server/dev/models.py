from django.db import models


class RecordedMessage(models.Model):
    """What the fake email and SMS backends were given. A table, so the worker can add to it."""

    recipient = models.CharField(max_length=254, db_index=True)
    subject = models.TextField(blank=True)
    body = models.TextField()
