from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from foredue.auth import sessions
from foredue.dependencies import AppSessionFactory, AppSettings

bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


async def authenticate_request(
    session_factory: AppSessionFactory,
    settings: AppSettings,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> sessions.Caller:
    token = authorization.credentials if authorization else ""
    return await sessions.authenticate_token(session_factory, settings, token)


CurrentCaller = Annotated[sessions.Caller, Depends(authenticate_request)]
