from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.auth.email_codes import consume_code, generate_code, store_code
from shamash.auth.errors import EmailAlreadyLinkedError, InvalidEmailError
from shamash.auth.mail import send_code
from shamash.auth.schemas import EmailLinked, EmailSignedIn, EmailVerifyRequest, SignUpRequest
from shamash.auth.sessions import start_auth_session
from shamash.core.hashing import compute_keyed_hash
from shamash.core.language import Language
from shamash.core.rate_limits import DAY_SECONDS, RateLimit, enforce_rate_limit

# With 5 attempts a code, this bounds guessing to 50 of a million codes a day.
CODES_PER_ADDRESS = RateLimit("code-per-address", 10, DAY_SECONDS, requires_redis=True)
# A retry shows whether an address is the caller's, which the holder of a stolen token could probe.
RETRIES_PER_ACCOUNT = RateLimit("verification-retry", 5, DAY_SECONDS)


def normalize_address(address: str) -> str:
    """Return `address` in lower-case ASCII, so that each mailbox has one hash."""
    try:
        result = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    # A mail library or server can decode "=?charset?…?=" into a different recipient.
    if "=?" in result.local_part:
        raise InvalidEmailError
    return f"{result.local_part}@{result.ascii_domain}".lower()


def build_user(request: SignUpRequest, default_language: Language) -> User:
    return User(movement=request.movement, language=request.language or default_language)


async def start_verification(session: AsyncSession, address: str, language: Language) -> None:
    """Send a code. No account is looked up, so known and unknown addresses are alike."""
    address = normalize_address(address)
    await enforce_rate_limit(CODES_PER_ADDRESS, address)
    code = generate_code()
    await store_code(session, compute_keyed_hash("email", address), code)
    # Committing first frees the connection while the SMTP server responds.
    await session.commit()
    await send_code(address, code, language)


async def complete_verification(
    session: AsyncSession, request: EmailVerifyRequest, caller: User | None, language: Language
) -> EmailLinked | EmailSignedIn:
    email_hash = compute_keyed_hash("email", normalize_address(request.email))
    if caller is not None and not caller.is_anonymous:
        await enforce_rate_limit(RETRIES_PER_ACCOUNT, str(caller.id))
        if caller.email_hash != email_hash:
            raise EmailAlreadyLinkedError
        # A retry after a lost response: the code is already consumed.
        return EmailLinked(outcome="linked")

    await consume_code(session, email_hash, request.code)
    owner = await session.scalar(select(User).where(User.email_hash == email_hash))
    if owner is not None:
        return EmailSignedIn(outcome="existing", tokens=await start_auth_session(session, owner))
    if caller is not None:
        caller.email_hash = email_hash
        return EmailLinked(outcome="linked")

    user = build_user(request, language)
    user.email_hash = email_hash
    return EmailSignedIn(outcome="created", tokens=await start_auth_session(session, user))
