"""Production settings with in-memory mail and broker."""

import os

import dev.environment  # noqa: F401
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]  # noqa: F405
SECURE_SSL_REDIRECT = False
SMS_BACKEND = "dev.fakes.RecordingSmsBackend"
CELERY_BROKER_URL = "memory://"
# Parallel test processes share one Redis.
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"test-{os.getpid()}:"  # noqa: F405
