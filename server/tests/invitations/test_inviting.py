import asyncio

from tests.support.accounts import read_error, read_json
from tests.support.emails import get_html_body, get_recipients, get_text_body
from tests.support.invitations import get_invite_statuses, post_invites
from tests.support.polling import wait_until
from tests.support.streams import connect_stream, serve_app


async def test_single_invite_is_sent_inside_request(team):
    review = read_json(await post_invites(team, "sam@example.com"))

    invitation = review["members"][-1]
    assert (invitation["status"], invitation["inviteEmailStatus"]) == ("invited", "sent")


async def test_several_invites_are_sent_after_response(team):
    review = read_json(await post_invites(team, "kim@example.com", "sam@example.com"))

    assert [member["inviteEmailStatus"] for member in review["members"][-2:]] == ["queued"] * 2
    assert await get_invite_statuses(team) == {"kim@example.com": "sent", "sam@example.com": "sent"}


async def test_participant_can_invite(team, smtp_sink):
    await post_invites(team, "sam@example.com", inviter=team.participant)

    assert get_recipients(smtp_sink) == ["sam@example.com"]


async def test_invitation_is_not_counted_as_member_of_round(team):
    review = read_json(await post_invites(team, "sam@example.com"))

    assert review["currentRound"]["memberCount"] == 3


async def test_email_holds_join_link_in_both_parts(team, smtp_sink):
    await post_invites(team, "sam@example.com")

    [message] = smtp_sink.messages
    join_url = f"https://riskdeck.example.com/join/{team.join_code}"
    assert join_url in get_text_body(message)
    assert f'href="{join_url}"' in get_html_body(message)


async def test_email_names_nobody_but_inviter_by_display_name(team, smtp_sink):
    await post_invites(team, "kim@example.com", "sam@example.com")

    [message] = smtp_sink.get_messages_to("sam@example.com")
    full_text = "\n".join([*message.values(), get_text_body(message), get_html_body(message)])
    assert message["Subject"] == "User 1 invited you to “Q3 Project” on Riskdeck"
    assert [text for text in ("user1@", "user2@", "User 2", "kim@") if text in full_text] == []


async def test_users_text_is_escaped_only_in_html(create_team, create_account, smtp_sink):
    owner = await create_account(display_name="<b>Ada</b>")
    team = await create_team(member_count=1, owner=owner, title="R&D {{ 1 + 1 }}")

    await post_invites(team, "sam@example.com")

    [message] = smtp_sink.messages
    assert "&lt;b&gt;Ada&lt;/b&gt;" in get_html_body(message)
    assert "<b>" not in get_html_body(message)
    assert "Join “R&D {{ 1 + 1 }}”" in get_text_body(message)


async def test_repeated_address_is_invited_once(team, smtp_sink):
    await post_invites(team, "sam@example.com", " Sam@Example.com ")

    assert get_recipients(smtp_sink) == ["sam@example.com"]


async def test_joined_address_is_skipped(team, smtp_sink):
    review = read_json(await post_invites(team, team.participant.email))

    assert len(review["members"]) == 3
    assert smtp_sink.messages == []


async def test_each_invalid_address_is_named_and_nobody_is_invited(team):
    response = await post_invites(team, "sam@example.com", "kim", "lee@")

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["detail"] == 'Not a valid email address: "kim", "lee@"'
    assert await get_invite_statuses(team) == {}


async def test_failed_single_invite_is_reported_and_shown_on_its_row(team, smtp_sink):
    smtp_sink.refuse_messages()

    assert read_error(await post_invites(team, "sam@example.com")) == (502, "email_not_sent")
    assert await get_invite_statuses(team) == {"sam@example.com": "failed"}


async def test_one_refused_address_does_not_stop_the_others(team, smtp_sink):
    smtp_sink.refuse_messages("kim@example.com")

    read_json(await post_invites(team, "kim@example.com", "sam@example.com"))

    statuses = await get_invite_statuses(team)
    assert statuses == {"kim@example.com": "failed", "sam@example.com": "sent"}


async def test_inviting_again_retries_failed_email(team, smtp_sink):
    smtp_sink.refuse_messages()
    await post_invites(team, "sam@example.com")
    smtp_sink.accept_messages()

    await post_invites(team, "sam@example.com")

    assert await get_invite_statuses(team) == {"sam@example.com": "sent"}


async def test_archived_review_refuses_invites(team):
    await team.owner.post_json(f"{team.review_path}/archive")

    assert read_error(await post_invites(team, "sam@example.com")) == (409, "review_archived")


async def test_background_failure_is_announced_on_stream(app, team, smtp_sink):
    smtp_sink.hang_connections()
    invite_request = asyncio.create_task(post_invites(team, "kim@example.com", "sam@example.com"))
    await wait_until(lambda: smtp_sink.hanging_count == 2)
    async with serve_app(app) as url, connect_stream(url, team.owner, team.round_id) as stream:
        initial_events = await stream.read_initial_events()

        smtp_sink.accept_messages()
        await invite_request

        assert await stream.read_event() == ("progress", initial_events["progress"])
