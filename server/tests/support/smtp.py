from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import WAIT_TIMEOUT_SECONDS, find_free_port


class FakeSmtpHandler:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.refusals = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals.pop() if self.refusals else "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_fake_smtp():
    handler = FakeSmtpHandler()
    controller = Controller(
        handler,
        "127.0.0.1",
        handler.port,
        server_hostname="localhost",
        ready_timeout=WAIT_TIMEOUT_SECONDS,
    )
    controller.start()
    yield handler
    controller.stop()
