from decimal import ROUND_DOWN, ROUND_HALF_UP, Decimal
from statistics import pstdev

from hypothesis import given
from hypothesis import strategies as st

from riskdeck.results.scoring import get_band
from tests.support.scoring import score_ratings, score_titles

rating_pairs = st.tuples(st.integers(1, 5), st.integers(1, 5))
team_ratings = st.lists(rating_pairs, min_size=2, max_size=200)
decks = st.dictionaries(st.text(max_size=3), st.lists(rating_pairs, max_size=5), max_size=8)


@given(team_ratings)
def test_score_matches_decimal_arithmetic(ratings):
    likelihoods, impacts = zip(*ratings, strict=True)
    exact_score = Decimal(sum(likelihoods) * sum(impacts)) / len(ratings) ** 2

    assert score_ratings(ratings).score == float(exact_score.quantize(Decimal("0.1"), ROUND_DOWN))


@given(team_ratings)
def test_spread_matches_statistics_module(ratings):
    spread = pstdev([Decimal(likelihood * impact) for likelihood, impact in ratings])

    assert score_ratings(ratings).spread == float(spread.quantize(Decimal("0.01"), ROUND_HALF_UP))


@given(team_ratings)
def test_displayed_score_is_in_displayed_band(ratings):
    result = score_ratings(ratings)

    assert get_band(result.score) == result.band


@given(team_ratings)
def test_cell_is_nearest_to_means(ratings):
    result = score_ratings(ratings)

    assert abs(result.cell.likelihood - result.mean_likelihood) <= 0.5
    assert abs(result.cell.impact - result.mean_impact) <= 0.5


@given(decks, st.booleans())
def test_every_risk_has_exactly_one_result(deck, is_closed):
    results = score_titles(deck, is_closed=is_closed)

    assert sorted(result.title for result in results) == sorted(deck)


@given(decks, st.booleans())
def test_scored_risks_come_first_with_consecutive_ranks(deck, is_closed):
    results = score_titles(deck, is_closed=is_closed)

    expected_ranks = [
        None if result.score is None else rank for rank, result in enumerate(results, start=1)
    ]
    assert [result.rank for result in results] == expected_ranks


@given(decks, st.booleans())
def test_team_scores_descend(deck, is_closed):
    results = score_titles(deck, is_closed=is_closed)

    scores = [result.score for result in results if result.rater_count >= 2]
    assert scores == sorted(scores, reverse=True)


@given(decks, rating_pairs)
def test_open_results_do_not_depend_on_any_single_rating(deck, other_rating):
    altered_deck = {
        title: [other_rating] if len(ratings) == 1 else ratings for title, ratings in deck.items()
    }

    def dump_results(ratings_by_title):
        return [result.model_dump(exclude={"risk_id"}) for result in score_titles(ratings_by_title)]

    assert dump_results(altered_deck) == dump_results(deck)
