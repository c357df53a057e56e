from enum import StrEnum


class MemberRole(StrEnum):
    OWNER = "owner"
    PARTICIPANT = "participant"


class MemberStatus(StrEnum):
    """A member's status in one round."""

    INVITED = "invited"
    JOINED = "joined"
    SUBMITTED = "submitted"
