import math
from itertools import combinations

import pytest
from hypothesis import given
from hypothesis import strategies as st

from riskdeck.reports import dot_layout
from riskdeck.reports.matrix_key import build_key
from riskdeck.reports.matrix_layout import build_dots, get_position
from tests.support.reports import build_scored_risk, build_scored_risks

targets_in_cell = st.tuples(st.floats(-68, 68), st.floats(-49, 49))
pitches = st.sampled_from([30, 23, 18.5])


@st.composite
def arranged_cells(draw):
    pitch = draw(pitches)
    dot_count = draw(st.integers(1, dot_layout.get_cell_capacity(pitch)))
    targets = draw(st.lists(targets_in_cell, min_size=dot_count, max_size=dot_count))
    return dot_layout.arrange_dots(targets, pitch), pitch


def test_highest_likelihood_and_lowest_impact_is_bottom_right():
    assert get_position(likelihood=5, impact=1) == (612, 441)


def test_dot_with_room_is_at_its_mean_position():
    [dot] = build_dots([build_scored_risk(mean_likelihood=3.25, mean_impact=3.75)])

    assert (dot.x, dot.y) == pytest.approx((374, 171.5))


def test_higher_rank_keeps_a_shared_position():
    first_dot, _ = build_dots(build_scored_risks(2))

    assert (first_dot.x, first_dot.y) == (340, 147)


@given(arranged_cells())
def test_dots_never_overlap(arranged_cell):
    centers, pitch = arranged_cell

    assert all(math.dist(*pair) >= pitch for pair in combinations(centers, 2))


@given(arranged_cells())
def test_dots_stay_inside_their_cell(arranged_cell):
    centers, pitch = arranged_cell

    assert all(abs(x) + pitch / 2 <= 66 and abs(y) + pitch / 2 <= 47 for x, y in centers)


def test_thirty_risks_in_one_cell_each_get_a_numbered_dot():
    dots = build_dots(build_scored_risks(30))

    assert [int(dot.label) for dot in dots] == list(range(1, 31))


def test_overfull_cell_shows_its_highest_ranks_and_counts_the_rest():
    overflow_count, *dots = build_dots(build_scored_risks(1000))

    assert [int(dot.label) for dot in dots] == list(range(1, 19))
    assert overflow_count.label == "+982"


def test_single_rater_dot_is_hollow():
    [dot] = build_dots([build_scored_risk(rater_count=1)])

    assert (dot.color, dot.outline_color) == ("#FFFFFF", "#FF9F43")


@pytest.mark.parametrize(
    ("risks", "expected_last_entry"),
    [
        (build_scored_risks(1), "Low 1–4.9"),
        ([build_scored_risk(rater_count=1)], "Rated by one person"),
        (build_scored_risks(36), "More risks in the cell"),
    ],
)
def test_key_explains_only_the_symbols_in_use(risks, expected_last_entry):
    assert build_key(build_dots(risks))[-1].text == expected_last_entry
