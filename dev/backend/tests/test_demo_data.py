from datetime import date, datetime

import pytest

from dev.backend.database import create_temporary_database
from dev.backend.demo import project_opinions
from dev.backend.demo.loading import create_demo_data, run_app
from dev.backend.demo.users import sign_in
from riskdeck.clock import get_current_time


@pytest.fixture(scope="module")
async def get_as_alex():
    emails = []
    with create_temporary_database() as database_url:
        async with run_app(database_url, emails.append) as app:
            await create_demo_data(app, emails)
            alex = await sign_in(app, emails, "alex@example.com")

            async def get_json(path):
                return (await alex.client.get(path)).raise_for_status().json()

            yield get_json


@pytest.fixture(scope="module")
async def reviews_by_type(get_as_alex):
    summaries = await get_as_alex("/reviews")
    return {review["type"]: await get_as_alex(f"/reviews/{review['id']}") for review in summaries}


@pytest.fixture(scope="module")
def project_review(reviews_by_type):
    return reviews_by_type["project"]


@pytest.fixture(scope="module")
async def project_results(get_as_alex, project_review):
    results = await get_as_alex(f"/rounds/{project_review['currentRound']['id']}/results")
    return {risk["title"]: risk for risk in results["risks"]}


def list_round_progress(review):
    return [
        (item["status"], item["submittedCount"], item["memberCount"]) for item in review["rounds"]
    ]


def test_board_review_is_closed(reviews_by_type):
    assert list_round_progress(reviews_by_type["board"]) == [("closed", 8, 8)]


def test_project_review_loses_a_member_before_its_open_round(project_review):
    assert list_round_progress(project_review) == [
        ("closed", 10, 10),
        ("closed", 10, 10),
        ("open", 8, 9),
    ]


def test_only_alex_has_yet_to_submit(project_review):
    members = project_review["members"]

    assert [member["email"] for member in members if member["status"] == "joined"] == [
        "alex@example.com"
    ]


def test_project_rounds_opened_a_week_apart(project_review):
    opening_times = [datetime.fromisoformat(item["openedAt"]) for item in project_review["rounds"]]

    assert [(get_current_time() - time).days for time in opening_times] == [17, 10, 3]


def test_open_round_has_risks_in_every_band(project_results):
    bands = {risk["band"] for risk in project_results.values()}

    assert bands == {"low", "medium", "high", "extreme", None}


def test_open_round_has_a_low_consensus_risk(project_results):
    assert project_results["A key person leaves before delivery"]["isLowConsensus"] is True


def test_open_round_has_trends_in_both_directions(project_results):
    rising_risk = project_results[project_opinions.SUPPLIER_LATE]
    falling_risk = project_results[project_opinions.SCOPE_GROWS]

    assert rising_risk["score"] > rising_risk["previousScore"]
    assert falling_risk["score"] < falling_risk["previousScore"]


def test_late_risk_has_no_previous_score(project_results):
    assert project_results[project_opinions.DRIVERS_SHORT]["previousScore"] is None


def test_retired_risk_is_absent_from_the_open_round(project_results):
    assert project_opinions.PERMIT_HELD_UP not in project_results


async def test_one_action_is_overdue(get_as_alex, project_review):
    actions = await get_as_alex(f"/reviews/{project_review['id']}/actions")
    today = get_current_time().date()

    assert [
        action["text"]
        for action in actions
        if not action["isCompleted"] and date.fromisoformat(action["dueDate"]) < today
    ] == ["Get a firm delivery date for the conveyors"]


async def test_alex_has_an_invitation(get_as_alex):
    [invitation] = await get_as_alex("/invitations")

    assert invitation["reviewTitle"] == "Cyber health check"
