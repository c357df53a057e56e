from fractions import Fraction

import pytest

from riskdeck.results.scoring import get_band
from tests.support.scoring import score_ratings, score_titles


def get_ranking(ratings_by_title, **options):
    return [(result.rank, result.title) for result in score_titles(ratings_by_title, **options)]


@pytest.mark.parametrize(
    ("score", "expected_band"),
    [
        ("1", "low"),
        ("4.99", "low"),
        ("5", "medium"),
        ("9.5", "medium"),
        ("10", "high"),
        ("16.8", "high"),
        ("17", "extreme"),
        ("25", "extreme"),
    ],
)
def test_band_of_fractional_score(score, expected_band):
    assert get_band(Fraction(score)) == expected_band


def test_score_on_band_boundary_is_exact():
    # (45 / 33) * (121 / 33) is 4.999… in floating point.
    likelihoods = [2] * 12 + [1] * 21
    impacts = [4] * 22 + [3] * 11

    result = score_ratings(list(zip(likelihoods, impacts, strict=True)))

    assert (result.score, result.band) == (5.0, "medium")


def test_score_is_truncated_so_that_it_stays_in_its_band():
    # 2.9 * 3.44 = 9.976
    result = score_ratings([(3, 4)] * 44 + [(3, 3)] * 46 + [(2, 3)] * 10)

    assert (result.score, result.band) == (9.9, "medium")


def test_means_round_half_up_to_two_decimals():
    result = score_ratings([(2, 4)] + [(1, 3)] * 7)

    assert (result.mean_likelihood, result.mean_impact) == (1.13, 3.13)


def test_relevance_rounds_half_up_to_whole_percent():
    assert score_ratings([(1, 1)], submission_count=8).relevance_percent == 13


def test_cell_rounds_half_up():
    cell = score_ratings([(2, 4), (3, 5)]).cell

    assert (cell.likelihood, cell.impact) == (3, 5)


def test_cell_uses_exact_mean_rather_than_displayed_mean():
    result = score_ratings([(2, 1)] * 100 + [(3, 1)] * 99)

    assert (result.mean_likelihood, result.cell.likelihood) == (2.5, 2)


def test_spread_is_population_standard_deviation():
    result = score_ratings([(4, 5), (2, 3)])

    assert (result.spread, result.is_low_consensus) == (7.0, True)


def test_spread_of_exactly_five_is_not_low_consensus():
    result = score_ratings([(4, 5), (2, 5)])

    assert (result.spread, result.is_low_consensus) == (5.0, False)


def test_single_rating_is_withheld_while_round_is_open():
    result = score_ratings([(5, 4)], submission_count=4)

    assert result.model_dump(exclude_none=True, exclude={"risk_id"}) == {
        "title": "Risk",
        "relevancePercent": 25,
        "raterCount": 1,
    }


def test_single_rating_is_scored_after_close():
    result = score_ratings([(5, 4)], is_closed=True)

    assert (result.rank, result.score, result.band) == (1, 20.0, "extreme")


@pytest.mark.parametrize("is_closed", [False, True])
def test_distribution_is_withheld_from_two_raters(is_closed):
    assert score_ratings([(4, 5), (2, 3)], is_closed=is_closed).distribution is None


def test_distribution_of_three_raters_is_two_histograms():
    distribution = score_ratings([(4, 5), (2, 3), (4, 1)]).distribution

    assert distribution.model_dump() == {"likelihood": [0, 1, 0, 2, 0], "impact": [1, 0, 1, 0, 1]}


def test_rank_is_by_score_then_relevance_then_title():
    ranking = get_ranking(
        {"Beta": [(2, 2)] * 2, "alpha": [(2, 2)] * 2, "Common": [(2, 2)] * 3, "Top": [(3, 3)] * 2}
    )

    assert ranking == [(1, "Top"), (2, "Common"), (3, "alpha"), (4, "Beta")]


def test_rank_uses_exact_score_rather_than_displayed_score():
    results = score_titles({"Lower": [(2, 2)] * 100, "Higher": [(2, 2)] * 49 + [(2, 3)]})

    assert [(result.title, result.score) for result in results] == [("Higher", 4.0), ("Lower", 4.0)]


def test_single_ratings_rank_after_team_scores_and_before_unrated_risks():
    ranking = get_ranking({"Nobody": [], "One": [(5, 5)], "Team": [(4, 5)] * 2}, is_closed=True)

    assert ranking == [(1, "Team"), (2, "One"), (None, "Nobody")]
