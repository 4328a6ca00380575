"""PDF files, at `<owner id>/<item id>/<key>.pdf`. Every path segment is a parsed UUID."""

import asyncio
import logging
import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import NamedTuple
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from foredue.attachments.schemas import MAX_FILE_BYTES
from foredue.config import Settings
from foredue.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

UPLOAD_DIRECTORY_NAME = "uploads"
ABANDONED_UPLOAD_SECONDS = 60 * 60
PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_HEADER_BYTES = 1024
DOWNLOAD_CHUNK_BYTES = 256 * 1024


class OpenFile(NamedTuple):
    size_bytes: int
    chunks: AsyncIterator[bytes]


def get_item_directory(settings: Settings, owner_id: UUID, item_id: UUID) -> Path:
    return settings.attachment_directory / str(owner_id) / str(item_id)


def get_file_path(settings: Settings, owner_id: UUID, item_id: UUID, key: UUID) -> Path:
    return get_item_directory(settings, owner_id, item_id) / f"{key}.pdf"


def create_directories(settings: Settings) -> None:
    settings.attachment_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    (settings.attachment_directory / UPLOAD_DIRECTORY_NAME).mkdir(exist_ok=True)


@asynccontextmanager
async def reserve_temporary_path(settings: Settings) -> AsyncIterator[Path]:
    """Yield a path for an upload and delete it afterwards. A disk error becomes a 507."""
    path = settings.attachment_directory / UPLOAD_DIRECTORY_NAME / str(uuid4())
    try:
        yield path
    except OSError as error:
        logger.error("Attachment could not be written: %s", error)
        raise ApiError(507, ErrorCode.STORAGE_UNAVAILABLE, "file could not be written") from error
    finally:
        await delete_file(path)


async def write_pdf(path: Path, chunks: AsyncIterator[bytes]) -> int:
    """Write `chunks` durably and return their size in bytes."""
    size_bytes = 0
    header = b""
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            size_bytes += len(chunk)
            if size_bytes > MAX_FILE_BYTES:
                message = f"file must be at most {MAX_FILE_BYTES} bytes"
                raise ApiError(413, ErrorCode.ATTACHMENT_TOO_LARGE, message)
            header += chunk[: PDF_HEADER_BYTES - len(header)]
            await file.write(chunk)
        if PDF_SIGNATURE not in header:
            raise ApiError(415, ErrorCode.ATTACHMENT_NOT_PDF, "file has no %PDF- header")
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    return size_bytes


async def open_file(path: Path) -> OpenFile:
    """An open file stays readable when another request deletes or moves it."""
    file = await aiofiles.open(path, "rb")

    async def read_chunks() -> AsyncIterator[bytes]:
        try:
            while chunk := await file.read(DOWNLOAD_CHUNK_BYTES):
                yield chunk
        finally:
            await file.close()

    return OpenFile(os.fstat(file.fileno()).st_size, read_chunks())


async def move_file(source: Path, destination: Path) -> None:
    """Rename atomically, and sync the new directory entries so that they survive a power loss."""
    await aiofiles.os.makedirs(destination.parent, exist_ok=True)
    await aiofiles.os.replace(source, destination)
    for directory in destination.parents[:3]:
        await asyncio.to_thread(sync_directory, directory)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


async def delete_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, directory)


async def delete_item_files(settings: Settings, owner_id: UUID, item_id: UUID) -> None:
    await delete_directory(get_item_directory(settings, owner_id, item_id))


async def delete_user_files(settings: Settings, user_id: UUID) -> None:
    await delete_directory(settings.attachment_directory / str(user_id))


async def delete_abandoned_uploads(settings: Settings) -> None:
    """Delete the partial files that a killed worker left behind."""
    directory = settings.attachment_directory / UPLOAD_DIRECTORY_NAME
    for name in await aiofiles.os.listdir(directory):
        with suppress(FileNotFoundError):
            modified_at = await aiofiles.os.path.getmtime(directory / name)
            if time.time() - modified_at > ABANDONED_UPLOAD_SECONDS:
                await aiofiles.os.remove(directory / name)
