from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from riskdeck.accounts.dependencies import CurrentUser, LockedCurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.invitations import service
from riskdeck.invitations.schemas import Invitation, InvitesInput
from riskdeck.invitations.sending import create_invitations, send_invite_emails
from riskdeck.mail.service import MailerDependency
from riskdeck.reviews.dependencies import LockedMemberReview
from riskdeck.reviews.details import get_review_detail
from riskdeck.reviews.schemas import ReviewDetail
from riskdeck.settings import SettingsDependency

router = APIRouter(tags=["invitations"])


@router.post("/reviews/{review_id}/invites")
async def invite_members(
    body: InvitesInput,
    access: LockedMemberReview,
    user: CurrentUser,
    session: DatabaseSession,
    settings: SettingsDependency,
    mailer: MailerDependency,
    background_tasks: BackgroundTasks,
) -> ReviewDetail:
    """One email is sent inside the request, so its failure is a 502. Several are sent after it."""
    email_logs = await create_invitations(session, access, body.emails)
    await session.commit()
    if len(email_logs) == 1:
        await send_invite_emails(mailer, access.review, user, email_logs)
    elif email_logs:
        background_tasks.add_task(send_invite_emails, mailer, access.review, user, email_logs)
    return await get_review_detail(session, access.review, user.id, settings)


@router.get("/invitations")
async def list_invitations(user: CurrentUser, session: DatabaseSession) -> list[Invitation]:
    return await service.list_invitations(session, user)


@router.post("/invitations/{invitation_id}/accept")
async def accept_invitation(
    invitation_id: UUID,
    user: LockedCurrentUser,
    session: DatabaseSession,
    settings: SettingsDependency,
) -> ReviewDetail:
    review = await service.accept_invitation(session, user, invitation_id)
    await session.commit()
    return await get_review_detail(session, review, user.id, settings)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
async def decline_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.decline_invitation(session, user, invitation_id)
    await session.commit()
