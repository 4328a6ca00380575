from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from foredue.auth import sessions

# Marks a route as protected in the OpenAPI document.
bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


def get_bearer_token(request: Request) -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token if scheme.lower() == "bearer" else ""


async def authenticate_request(request: Request) -> sessions.Caller:
    """Check the session once. For a request with a body, the body limiter calls this first."""
    if not hasattr(request.state, "caller"):
        state = request.app.state
        request.state.caller = await sessions.authenticate_token(
            state.engine, state.settings, get_bearer_token(request)
        )
    caller: sessions.Caller = request.state.caller
    return caller


async def get_caller(
    request: Request, _: Annotated[object, Depends(bearer_scheme)]
) -> sessions.Caller:
    return await authenticate_request(request)


CurrentCaller = Annotated[sessions.Caller, Depends(get_caller)]
