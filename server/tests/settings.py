"""Production settings with in-memory mail, broker and channel layer."""

import dev.environment  # noqa: F401
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]  # noqa: F405
SECURE_SSL_REDIRECT = False
SMS_BACKEND = "dev.fakes.RecordingSmsBackend"
CELERY_BROKER_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
