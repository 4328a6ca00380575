"""Streams one part of a multipart body. Starlette's form parser would spool the whole body."""

from collections.abc import AsyncIterator

from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from foredue.errors import ApiError, ErrorCode

FILE_PART_NAME = b"file"


class FilePartCollector:
    """Parser callbacks that keep the data of the first part named `file`."""

    def __init__(self) -> None:
        self.header_name = b""
        self.header_value = b""
        self.is_in_file_part = False
        self.is_complete = False
        self.chunks: list[bytes] = []

    def on_header_field(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def on_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def on_header_end(self) -> None:
        if self.header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self.header_value)
            self.is_in_file_part = options.get(b"name") == FILE_PART_NAME and not self.is_complete
        self.header_name = self.header_value = b""

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.is_in_file_part:
            self.chunks.append(data[start:end])

    def on_part_end(self) -> None:
        self.is_complete |= self.is_in_file_part
        self.is_in_file_part = False


async def read_file_part(request: Request) -> AsyncIterator[bytes]:
    """Yield the part `file` in chunks. Nothing is read until the first chunk is requested."""
    body_error = ApiError(
        422, ErrorCode.INVALID_REQUEST, "body must be multipart/form-data with a whole part `file`"
    )
    content_type, options = parse_options_header(request.headers.get("Content-Type"))
    if content_type != b"multipart/form-data" or b"boundary" not in options:
        raise body_error

    collector = FilePartCollector()
    try:
        parser = MultipartParser(
            options[b"boundary"],
            {
                "on_header_field": collector.on_header_field,
                "on_header_value": collector.on_header_value,
                "on_header_end": collector.on_header_end,
                "on_part_data": collector.on_part_data,
                "on_part_end": collector.on_part_end,
            },
        )
        async for body_chunk in request.stream():
            parser.write(body_chunk)
            yield b"".join(collector.chunks)
            collector.chunks.clear()
    except FormParserError:
        raise body_error from None
    if not collector.is_complete:
        raise body_error
