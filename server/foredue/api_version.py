"""The API's version, which is `info.version` in the OpenAPI document."""

import re
from typing import Annotated

from fastapi import Header

from foredue.errors import ApiError, ErrorCode, OutdatedSide

# Increment the minor version when a field, an enum value or a route is added, and the major
# version when an installed app would misread the data.
MAJOR_VERSION, MINOR_VERSION = 2, 0
API_VERSION = f"{MAJOR_VERSION}.{MINOR_VERSION}"
API_VERSION_HEADER = "Foredue-Api-Version"
VERSION_PATTERN = re.compile(r"([0-9]{1,9})\.([0-9]{1,9})")


async def check_api_version(
    version: Annotated[
        str, Header(alias=API_VERSION_HEADER, description="The client's `info.version`.")
    ] = "",
) -> None:
    match = VERSION_PATTERN.fullmatch(version)
    major, minor = map(int, match.groups()) if match else (0, 0)
    if major == MAJOR_VERSION and minor <= MINOR_VERSION:
        return
    side: OutdatedSide = "app" if major < MAJOR_VERSION else "server"
    message = (
        f"the {side} is outdated: {API_VERSION_HEADER} must be between "
        f"{MAJOR_VERSION}.0 and {API_VERSION}, got {version[:20]!r}"
    )
    raise ApiError(426, ErrorCode.UPDATE_REQUIRED, message, outdated_side=side)
