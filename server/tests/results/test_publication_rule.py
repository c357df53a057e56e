from dataclasses import replace
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from riskdeck.results.publication import (
    PublicationState,
    count_submissions_until_update,
    should_publish_results,
)

team_sizes = st.integers(2, 200)


def build_state(member_count, submitted_count, published_count=0, **fields):
    state = PublicationState(
        is_closed=False,
        member_count=member_count,
        submitted_count=submitted_count,
        published_count=published_count,
        unpublished_count=submitted_count - published_count,
        has_member_joined_since_publication=False,
    )
    return replace(state, **fields)


def simulate_round(member_count):
    """Return the size of each publication when everyone joins first and then submits."""
    published_counts = [0]
    for submitted_count in range(1, member_count + 1):
        if should_publish_results(build_state(member_count, submitted_count, published_counts[-1])):
            published_counts.append(submitted_count)
    return published_counts[1:]


@pytest.mark.parametrize(
    ("member_count", "expected_counts"),
    [(1, []), (2, [2]), (3, [3]), (4, [3, 4]), (5, [3, 5]), (7, [3, 7]), (9, [3, 6, 9])],
)
def test_published_counts_by_team_size(member_count, expected_counts):
    assert simulate_round(member_count) == expected_counts


def test_closing_publishes_single_submission():
    assert should_publish_results(build_state(5, 1, is_closed=True))


def test_late_joiner_is_not_published_alone():
    state = build_state(4, 4, published_count=3, has_member_joined_since_publication=True)

    assert not should_publish_results(state)


def test_third_submission_is_published_even_from_late_joiner():
    state = build_state(3, 3, published_count=2, has_member_joined_since_publication=True)

    assert should_publish_results(state)


@pytest.mark.parametrize(("replaced_count", "expected"), [(1, False), (2, False), (3, True)])
def test_replaced_submissions_count_towards_batch(replaced_count, expected):
    state = build_state(9, 3, published_count=3, unpublished_count=replaced_count)

    assert should_publish_results(state) is expected


@pytest.mark.parametrize(
    "state",
    [
        build_state(1, 0),
        build_state(5, 1, is_closed=True),
        build_state(5, 4, published_count=3, has_member_joined_since_publication=True),
    ],
    ids=["one_member", "closed", "late_joiner"],
)
def test_no_update_is_promised_when_submissions_cannot_publish(state):
    assert count_submissions_until_update(state) is None


@given(team_sizes)
def test_complete_team_is_fully_published(member_count):
    assert simulate_round(member_count)[-1] == member_count


@given(st.integers(5, 200))
def test_each_update_of_larger_team_adds_two_to_four_submissions(member_count):
    published_counts = [0, *simulate_round(member_count)]

    assert {later - earlier for earlier, later in pairwise(published_counts)} <= {2, 3, 4}


@given(st.integers(1, 200), st.integers(0, 1))
def test_open_round_never_publishes_fewer_than_two_submissions(member_count, submitted_count):
    assert not should_publish_results(build_state(member_count, submitted_count))


@given(team_sizes, st.data())
def test_promised_update_arrives_on_time(member_count, data):
    submitted_count = data.draw(st.integers(0, member_count - 1))
    published_counts = [0, *simulate_round(member_count)]
    last_count = max(count for count in published_counts if count <= submitted_count)
    next_count = min(count for count in published_counts if count > submitted_count)

    state = build_state(member_count, submitted_count, last_count)

    assert count_submissions_until_update(state) == next_count - submitted_count
