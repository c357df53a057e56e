from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import SignInCode, User
from riskdeck.events.notifications import notify_access_changed
from riskdeck.mail.models import EmailLog
from riskdeck.members.erasure import remove_user_from_reviews


async def delete_user(session: AsyncSession, user: User) -> None:
    """Remove every copy of the user's address, name and id. Their submitted figures stay."""
    # Sign-in locks the code before the user; the same order here excludes a deadlock.
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await remove_user_from_reviews(session, user)
    await session.exec(delete(EmailLog).where(col(EmailLog.to_email) == user.email))
    # Foreign keys delete the user's sessions, drafts and libraries, and clear other references.
    await session.exec(delete(User).where(col(User.id) == user.id))
    await notify_access_changed(session, user.id)
