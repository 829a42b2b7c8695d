"""The production processes of deploy/run, on the test database and on services of their own."""

import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from urllib.parse import quote

import httpx
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from tests.services import (
    HOST,
    TIMEOUT_SECONDS,
    PostgresProxy,
    RedisServer,
    SmtpServer,
    is_port_open,
    reserve_port,
    wait_until,
)
from trato.accounts.tokens import create_token

# Production's beat, with the outbox's interval shortened from 30 seconds to one.
BEAT_SCRIPT = """
import django
django.setup()
from config.celery import app
app.loader.import_default_modules()
app.finalize()
app.conf.beat_schedule["trato.notifications.tasks.deliver_due_notifications"]["schedule"] = 1
app.start(["--quiet", "beat", "--scheduler", "celery.beat:Scheduler"])
"""


class Deployment(ExitStack):
    """PostgreSQL, Redis and SMTP start at once; a test starts the processes that it needs."""

    def __init__(self, directory):
        super().__init__()
        connection.ensure_connection()
        self.postgres = PostgresProxy(self._reserve_port(), connection.connection.info)
        self.redis = RedisServer(self._reserve_port(), directory)
        self.smtp = SmtpServer(self._reserve_port())
        for service in (self.postgres, self.redis, self.smtp):
            service.start()
            self.callback(service.stop)
        self.ports = {"http": self._reserve_port(), "live": self._reserve_port()}
        self._environment = self._build_environment(directory)
        self._processes = {}

    def start_processes(self, *names):
        for name in names:
            command = (
                [sys.executable, "-c", BEAT_SCRIPT] if name == "beat" else ["deploy/run", name]
            )
            self._processes[name] = subprocess.Popen(
                command, cwd=settings.BASE_DIRECTORY, env=self._environment, process_group=0
            )
            self.callback(self.kill_process, name)
        wait_until(
            lambda: all(is_port_open(self.ports[name]) for name in self.ports.keys() & names)
        )

    def kill_process(self, name):
        if process := self._processes.pop(name, None):
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()

    def create_client(self, user=None):
        headers = {"X-Forwarded-Proto": "https"}
        if user is not None:
            headers["Authorization"] = f"Bearer {create_token(user)}"
        client = httpx.Client(
            base_url=f"http://{HOST}:{self.ports['http']}",
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        )
        return self.enter_context(client)

    def open_socket(self):
        url = f"ws://{HOST}:{self.ports['live']}/live"
        return self.enter_context(connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None))

    def _reserve_port(self):
        return self.enter_context(reserve_port()).getsockname()[1]

    def _build_environment(self, directory):
        info = connection.connection.info
        credentials = f"{quote(info.user, safe='')}:{quote(info.password, safe='')}"
        return {
            **os.environ,
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "ALLOWED_HOSTS": HOST,
            "BIND_ADDRESS": HOST,
            "DATABASE_URL": f"postgres://{credentials}@{HOST}:{self.postgres.port}/{info.dbname}",
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}/0",
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp.port}",
            "SMS_GATEWAY_URL": "",
            "DATA_DIRECTORY": str(directory),
            "HTTP_PORT": str(self.ports["http"]),
            "LIVE_PORT": str(self.ports["live"]),
            "HTTP_PROCESS_COUNT": "1",
            "WORKER_PROCESS_COUNT": "1",
        }
