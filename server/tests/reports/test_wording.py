from datetime import datetime

import pytest

from riskdeck.reports import wording
from tests.support.reports import (
    build_closed_round,
    build_open_round,
    build_report,
    build_scored_risk,
    build_unscored_risk,
)


def test_closed_round_is_described_with_its_closing_date_in_utc():
    closed_at = datetime.fromisoformat("2027-01-07T08:00+11:00")
    report = build_report(review_round=build_closed_round(closed_at=closed_at))

    assert wording.describe_round(report) == "Round 1 · Closed 6 January 2027 · 3 of 9 submitted"


def test_open_round_is_described_as_interim():
    assert wording.describe_round(build_report(review_round=build_open_round())) == (
        "Round 1 · Interim results as of 8 January 2027 · 3 of 9 submitted"
    )


@pytest.mark.parametrize(
    ("submitted_count", "unpublished_count", "submissions_until_update", "expected"),
    [
        (6, 0, 3, None),
        (8, 2, 1, "Includes 6 of 8 submissions. Next update after 1 more submission."),
        (7, 1, None, "Includes 6 of 7 submissions. Next update when the round closes."),
        (6, 1, 2, "Excludes recent changes to 1 submission. Next update after 2 more submissions."),
    ],
)
def test_unpublished_submissions_are_stated_with_the_next_update(
    submitted_count, unpublished_count, submissions_until_update, expected
):
    review_round = build_open_round(
        submitted_count=submitted_count,
        unpublished_submission_count=unpublished_count,
        submissions_until_update=submissions_until_update,
    )
    report = build_report(review_round=review_round, published_submission_count=6)

    assert wording.describe_unpublished_submissions(report) == expected


@pytest.mark.parametrize(
    ("review_round", "published_count", "expected"),
    [
        (build_open_round(), 0, "Team results appear when the round closes."),
        (build_open_round(), 3, "A risk gets a score once two people have rated it."),
        (build_closed_round(), 0, "Nobody submitted in this round."),
        (build_closed_round(), 3, "Nobody marked a risk as relevant in this round."),
    ],
)
def test_missing_scores_are_explained(review_round, published_count, expected):
    report = build_report(review_round=review_round, published_submission_count=published_count)

    assert wording.describe_missing_scores(report) == expected


def test_single_rater_risk_with_withheld_figures_is_grouped_as_not_scored():
    [group] = wording.group_risks([build_unscored_risk(rater_count=1)])

    assert group.heading == "Not scored"


@pytest.mark.parametrize(
    ("round_number", "previous_score", "expected"),
    [(1, None, None), (2, None, "New"), (2, 11.9, "Up"), (2, 12.1, "Down"), (2, 12, "Unchanged")],
)
def test_trend_compares_with_the_previous_round(round_number, previous_score, expected):
    risk = build_scored_risk(score=12, previous_score=previous_score)
    report = build_report(risk, review_round=build_closed_round(number=round_number))

    assert wording.get_trend(report, risk) == expected
