"""Requests on a raw connection, so that a test can stop in the middle of the body."""

import asyncio
import json
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

from tests.support.api import PDF
from tests.support.waiting import TIMEOUT_SECONDS

PART_START = b'--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
PART_END = b"\r\n--edge--\r\n"
MULTIPART_HEADERS = {
    "Content-Type": "multipart/form-data; boundary=edge",
    "X-Attachment-Name": "Scan",
}


def build_pdf(size_bytes):
    return PDF.ljust(size_bytes, b"x")


def list_partial_files(attachment_directory):
    return list((attachment_directory / "uploads").iterdir())


class RawRequest:
    def __init__(self, reader, writer):
        self.reader = reader
        self.writer = writer

    async def send_bytes(self, data):
        self.writer.write(data)
        await self.writer.drain()

    async def read_error(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            head = await self.reader.readuntil(b"\r\n\r\n")
            body = await self.reader.readuntil(b'"}')
        return int(head.split()[1]), json.loads(body)["code"]


@asynccontextmanager
async def start_request(client, request_line, headers, body_start=b""):
    """Send a request's headers and `body_start`, and keep the connection open."""
    url = urlsplit(client.api.url)
    reader, writer = await asyncio.open_connection(url.hostname, url.port)
    headers = {"Host": url.netloc, **headers}
    if client.token:
        headers["Authorization"] = f"Bearer {client.token}"
    lines = [f"{request_line} HTTP/1.1", *(f"{name}: {value}" for name, value in headers.items())]
    writer.write("\r\n".join([*lines, "", ""]).encode() + body_start)
    try:
        yield RawRequest(reader, writer)
    finally:
        writer.close()


def start_upload(client, item_id, key, file_size):
    """Send the headers of an upload of `file_size` bytes, and none of the file."""
    headers = MULTIPART_HEADERS | {"Content-Length": len(PART_START) + file_size + len(PART_END)}
    return start_request(client, f"PUT /attachments/{key}?itemId={item_id}", headers, PART_START)
