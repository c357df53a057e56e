"""Decides when team figures update.

If they moved with every submission, comparing two results would disclose that submission's ratings.
"""

from dataclasses import dataclass, replace

PUBLICATION_BATCH_SIZE = 3
MIN_TEAM_SIZE = 2


@dataclass(frozen=True, kw_only=True)
class PublicationState:
    is_closed: bool
    member_count: int
    submitted_count: int
    # The number of submissions in the last publication.
    published_count: int
    # Submissions that are new, or have been replaced, since the last publication.
    unpublished_count: int
    has_member_joined_since_publication: bool

    @property
    def pending_member_count(self) -> int:
        return self.member_count - self.submitted_count


def should_publish_results(state: PublicationState) -> bool:
    is_first_batch_complete = (
        state.submitted_count == PUBLICATION_BATCH_SIZE
        and state.published_count < PUBLICATION_BATCH_SIZE
    )
    # With one member pending, the batch waits: that member would otherwise be published alone.
    is_batch_complete = (
        state.unpublished_count >= PUBLICATION_BATCH_SIZE and state.pending_member_count != 1
    )
    # Without the last condition, each late joiner would be published alone.
    is_team_complete = (
        state.pending_member_count == 0
        and state.member_count >= MIN_TEAM_SIZE
        and not state.has_member_joined_since_publication
    )
    return state.is_closed or is_first_batch_complete or is_batch_complete or is_team_complete


def count_submissions_until_update(state: PublicationState) -> int | None:
    """Return how many pending members must submit to publish, or None if that cannot happen."""
    if state.is_closed:
        return None
    for count in range(1, state.pending_member_count + 1):
        future_state = replace(
            state,
            submitted_count=state.submitted_count + count,
            unpublished_count=state.unpublished_count + count,
        )
        if should_publish_results(future_state):
            return count
    return None
