"""Loopback services that a test owns, and can therefore stop and start."""

import asyncio
import socket
import subprocess
import time
from contextlib import suppress
from threading import Thread

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition not met in {TIMEOUT_SECONDS} seconds."
        time.sleep(0.1)


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


def reserve_port():
    """Return a bound socket that refuses connections, and whose port a server can still bind."""
    reservation = socket.socket()
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reservation.bind((HOST, 0))
    return reservation


class SmtpServer:
    """Records recipients. While `is_stalling` is set, it accepts no message."""

    def __init__(self, port):
        self.port = port
        self.recipients = []
        self.is_stalling = False
        self.has_stalled = False
        self._controller = None

    def start(self):
        self._controller = Controller(self, HOST, self.port, ready_timeout=TIMEOUT_SECONDS)
        self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_stalling:
            self.has_stalled = True
            # aiosmtpd cancels the handler when its client disconnects.
            await asyncio.Future()
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


class RedisServer:
    """Persists nothing, so a restart also loses the queued tasks."""

    def __init__(self, port, directory):
        self.port = port
        self._directory = directory

    def start(self):
        options = ["--bind", HOST, "--port", str(self.port), "--save", "", "--loglevel", "warning"]
        self.process = subprocess.Popen(["redis-server", *options], cwd=self._directory)
        wait_until(lambda: is_port_open(self.port))

    def stop(self):
        self.process.kill()
        self.process.wait()


class PostgresProxy:
    """Forwards to the tests' PostgreSQL. `stop` drops every connection and refuses new ones."""

    def __init__(self, port, connection_info):
        self.port = port
        self._host, self._upstream_port = connection_info.host, connection_info.port
        self._sockets = []

    def start(self):
        self._listener = socket.create_server((HOST, self.port))
        self._accept_thread = Thread(target=self._accept_connections, daemon=True)
        self._accept_thread.start()

    def stop(self):
        _close_socket(self._listener)
        self._accept_thread.join()
        while self._sockets:
            _close_socket(self._sockets.pop())

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                upstream = self._connect_upstream()
                self._sockets += [client, upstream]
                Thread(target=_copy_stream, args=(client, upstream), daemon=True).start()
                Thread(target=_copy_stream, args=(upstream, client), daemon=True).start()

    def _connect_upstream(self):
        if not self._host.startswith("/"):
            return socket.create_connection((self._host, self._upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._host}/.s.PGSQL.{self._upstream_port}")
        return upstream


def _copy_stream(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    with suppress(OSError):
        destination.shutdown(socket.SHUT_WR)


def _close_socket(open_socket):
    # Unlike close, shutdown wakes the threads that are blocked on the socket.
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)
    open_socket.close()
