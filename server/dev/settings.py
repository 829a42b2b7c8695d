"""Production settings with stand-ins handed in."""

import warnings

import dev.environment  # noqa: F401
from config import settings as production
from config.settings import *  # noqa: F403

# A phone reaches the development API at this machine's network address.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*production.INSTALLED_APPS, "dev"]

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

EMAIL_BACKEND = "dev.fakes.RecordingEmailBackend"
SMS_BACKEND = "dev.fakes.RecordingSmsBackend"

# Every development client shares one address.
RATE_LIMITS = {
    **production.RATE_LIMITS,
    "code_request_per_address": (10_000, 3600),
    "code_attempt_per_address": (10_000, 3600),
}

# Development serves files through ASGI, which buffers them. Production serves HTTP through WSGI.
warnings.filterwarnings("ignore", message="StreamingHttpResponse must consume")
