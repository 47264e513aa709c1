from fastapi import APIRouter

from shamash.account.deletion import delete_user
from shamash.account.export import count_records, export_account
from shamash.account.models import User
from shamash.account.schemas import AccountExport, AccountSummary, Profile, ProfileUpdate
from shamash.auth.access_tokens import decode_access_token
from shamash.auth.dependencies import BearerToken, CurrentUser, get_current_user
from shamash.core.dependencies import DatabaseSession
from shamash.core.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["account"])

EXPORTS_PER_USER = RateLimit("export", max_requests=30)


@router.get("/profile")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/profile")
async def update_profile(update: ProfileUpdate, user: CurrentUser) -> Profile:
    for field_name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    return Profile.model_validate(user)


@router.get("/account/summary")
async def get_account_summary(user: CurrentUser, session: DatabaseSession) -> AccountSummary:
    return AccountSummary(record_counts=await count_records(session, user.id))


@router.get("/export")
async def get_export(user: CurrentUser, session: DatabaseSession) -> AccountExport:
    await enforce_rate_limit(EXPORTS_PER_USER, str(user.id))
    return await export_account(session, user)


@router.delete("/account", status_code=204)
async def delete_account(token: BearerToken, session: DatabaseSession) -> None:
    """Erase the account's rows and files.

    Once the account is gone, any access token that it held gets 204, even an expired one, so a
    phone that lost the response can confirm the deletion.
    """
    user_id = decode_access_token(token, allow_expired=True).user_id
    if await session.get(User, user_id) is not None:
        user = await get_current_user(token, session)
        await delete_user(session, user.id)
