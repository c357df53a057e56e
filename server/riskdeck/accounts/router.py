from fastapi import APIRouter

from riskdeck.accounts import sign_in
from riskdeck.accounts.deletion import delete_user
from riskdeck.accounts.dependencies import CurrentTokenHash, CurrentUser, LockedCurrentUser
from riskdeck.accounts.schemas import SignInCodeInput, SignInInput, SignInResult, User, UserUpdate
from riskdeck.accounts.user_sessions import create_user_session, delete_user_session
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_access_changed
from riskdeck.mail.service import MailerDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204)
async def request_sign_in_code(
    body: SignInCodeInput, session: DatabaseSession, mailer: MailerDependency
) -> None:
    email_log = await sign_in.reserve_code_email(session, body.email)
    code = await sign_in.issue_code(session, body.email)
    await session.commit()
    await mailer.send_email(email_log, sign_in.render_code_email(code))


@router.post("/auth/verify")
async def verify_sign_in_code(body: SignInInput, session: DatabaseSession) -> SignInResult:
    if not await sign_in.redeem_code(session, body.email, body.code):
        # Raising would otherwise roll back the count of failed attempts.
        await session.commit()
        raise ApiError(ErrorCode.CODE_NOT_VALID, "Code not valid", field="code")
    user = await sign_in.get_or_create_user(session, body.email)
    token = create_user_session(session, user)
    await session.commit()
    return SignInResult(token=token, user=User.model_validate(user))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(
    user: CurrentUser, token_hash: CurrentTokenHash, session: DatabaseSession
) -> None:
    await delete_user_session(session, token_hash)
    await notify_access_changed(session, user.id)
    await session.commit()


@router.get("/me")
async def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("/me")
async def update_account(
    body: UserUpdate, user: LockedCurrentUser, session: DatabaseSession
) -> User:
    user.display_name = body.display_name
    await session.commit()
    return User.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    await delete_user(session, user)
    await session.commit()
