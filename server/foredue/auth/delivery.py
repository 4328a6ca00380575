"""Mails codes directly, because the queue would hold them in clear."""

from uuid import UUID

from foredue.auth import challenges
from foredue.auth.context import AuthContext
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import ChallengeResponse
from foredue.errors import ApiError, ErrorCode
from foredue.mail.smtp import try_send_mail
from foredue.users.service import find_user_by_email

# Anyone can request these, so neither timing nor an SMTP failure may reveal that a mail was due.
ANONYMOUS_PURPOSES = frozenset(
    {
        ChallengePurpose.THROTTLED_SIGN_IN,
        ChallengePurpose.RESET_PASSWORD,
        ChallengePurpose.DELETE_ACCOUNT,
    }
)


async def try_deliver_code(context: AuthContext, issued: challenges.IssuedCode) -> bool:
    if issued.mail is None or await try_send_mail(context.settings, issued.mail):
        return True
    async with context.session_factory.begin() as db:
        await challenges.discard_unsent_code(db, issued.challenge)
    return False


async def deliver_code(context: AuthContext, issued: challenges.IssuedCode) -> ChallengeResponse:
    if issued.challenge.purpose in ANONYMOUS_PURPOSES:
        if issued.mail is not None:
            context.background_tasks.add_task(try_send_mail, context.settings, issued.mail)
    elif not await try_deliver_code(context, issued):
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "the SMTP server did not accept the mail")
    return challenges.build_challenge_response(context.settings, issued.challenge)


async def resend_code(context: AuthContext, challenge_id: UUID) -> ChallengeResponse:
    async with context.session_factory.begin() as db:
        issued = await challenges.reissue_code(db, context.settings, challenge_id)
    return await deliver_code(context, issued)


async def request_code_by_email(
    context: AuthContext, purpose: ChallengePurpose, email: str
) -> ChallengeResponse:
    """The answer is the same whether or not `email` has an account."""
    await context.count_request("mailed_code", context.settings.rate_limit_password_reset_per_ip)
    async with context.session_factory.begin() as db:
        user = await find_user_by_email(db, email)
        challenge = challenges.build_challenge(
            context.settings,
            purpose,
            email=email,
            user_id=user.id if user else None,
            client_address=context.client_address,
        )
        issued = await challenges.reuse_or_issue_code(db, context.settings, challenge)
    return await deliver_code(context, issued)
