"""A real SMTP server that keeps its messages in memory."""

import asyncio
import email
import email.policy
import re
from collections import defaultdict
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


class Mailbox:
    def __init__(self, **server_options):
        self.server_options = server_options
        self.port = find_free_port()
        self.messages_by_address = defaultdict(list)
        self.controller = None
        # The server acknowledges a message to one of these addresses once its event is set.
        self.acknowledgement_events = {}

    def start(self):
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=30, **self.server_options
        )
        self.controller.start()

    def stop(self):
        self.controller.stop()

    @contextmanager
    def run(self):
        self.start()
        try:
            yield self
        finally:
            self.stop()

    @contextmanager
    def pause(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  aiosmtpd's hook name
        message = email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
        for address in envelope.rcpt_tos:
            self.messages_by_address[address].append(message)
            if event := self.acknowledgement_events.get(address):
                await asyncio.to_thread(event.wait, TIMEOUT_SECONDS)
        return "250 OK"

    def list_messages(self, address, subject=""):
        return [
            message
            for message in self.messages_by_address[address]
            if subject in message["Subject"]
        ]

    async def wait_for_message(self, address, subject=""):
        return (await wait_until(lambda: self.list_messages(address, subject)))[-1]

    async def take_code(self, address):
        """Remove the oldest message to `address` that holds a code, and return the code."""

        def find_code():
            for message in self.list_messages(address):
                if match := re.search(r"^(\d{6,12})\s*$", message.get_content(), re.MULTILINE):
                    self.messages_by_address[address].remove(message)
                    return match[1]
            return None

        # Every sign-up waits here.
        return await wait_until(find_code, interval_seconds=0.002)
