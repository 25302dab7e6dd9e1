from contextlib import suppress
from functools import partial

import pytest

from dev.accounts import create_actor
from tests.support.console import ConsoleClient, extract_text
from tests.support.crm import complete_follow_up, create_follow_up, create_lead
from tests.support.sockets import open_socket, receive_close_code
from tests.support.waiting import run_concurrently
from trato.console.cookies import SESSION_COOKIE
from trato.core.errors import ConflictError
from trato.events.feed import CLOSE_UNAUTHORIZED
from trato.team.service import change_role
from trato.users.models import Role


def test_role_change_reaches_the_phone(console, agent):
    console.submit_form(f"/console/team/{agent.id}", role="manager")

    assert agent.list_event_data("user.updated")[-1]["role"] == "manager"


def test_last_manager_cannot_be_demoted(console, manager):
    page = console.submit_form(f"/console/team/{manager.id}", role="agent")

    assert "precisa de um gerente" in extract_text(page)
    assert manager.get_json("/me")["role"] == "manager"


def test_last_manager_cannot_be_deactivated(console, manager, agent):
    assert "precisa de um gerente" in extract_text(console.deactivate_user(manager, agent))


def test_managers_who_demote_each_other_leave_one(console, runtime, tenant, agent):
    console.submit_form(f"/console/team/{agent.id}", role="manager")
    with runtime.sessions.begin() as session:
        first, second = create_actor(session, tenant.manager), create_actor(session, tenant.agent)

    def demote_user(actor, user):
        with suppress(ConflictError), runtime.sessions.begin() as session:
            change_role(session, actor, user.id, Role.AGENT)

    run_concurrently([partial(demote_user, first, second), partial(demote_user, second, first)])

    assert [user["role"] for user in agent.list_items("/users")].count("manager") == 1


def test_demoted_manager_loses_the_console(console, manager, agent):
    console.submit_form(f"/console/team/{agent.id}", role="manager")

    console.submit_form(f"/console/team/{manager.id}", role="agent")

    assert console.get("/console").status_code == 403


def test_deactivation_closes_sockets(client, console, manager, agent):
    with open_socket(client, agent.access_token) as socket:
        console.deactivate_user(agent, manager)

        assert receive_close_code(socket) == CLOSE_UNAUTHORIZED


def test_deactivation_revokes_access_tokens(console, manager, agent):
    console.deactivate_user(agent, manager)

    assert agent.get("/me").status_code == 401


def test_deactivation_ends_the_console_session(client, console, tenant):
    cookie = f"{SESSION_COOKIE}={client.cookies[SESSION_COOKIE]}"
    console.submit_form(f"/console/team/{tenant.agent.id}", role="manager")

    ConsoleClient(client, tenant.agent).deactivate_user(tenant.manager, tenant.agent)

    assert client.get("/console", headers={"Cookie": cookie}).status_code == 303


@pytest.mark.parametrize("destination", ["successor", "unassigned"])
def test_deactivation_reassigns_conversations(console, whatsapp, agent, second_agent, destination):
    agent.claim_conversation(whatsapp.receive_text())

    console.deactivate_user(agent, second_agent, conversation_destination=destination)

    conversation = second_agent.list_event_data("conversation.updated")[-1]
    assert conversation["assignee_id"] == (second_agent.id if destination == "successor" else None)


def test_deactivation_reassigns_only_open_cards(console, board, agent, second_agent):
    open_card, won_card = board.add_card(agent), board.add_card(agent)
    board.move_card(agent, won_card, "Ganho")

    console.deactivate_user(agent, second_agent)

    expected_card = open_card | {"owner_id": second_agent.id, "version": 2}
    assert second_agent.list_event_data("card.updated")[-1] == expected_card
    assert second_agent.list_ids("/cards", owner_id=agent.id) == [won_card["id"]]


def test_deactivation_reassigns_only_pending_follow_ups(console, agent, second_agent):
    lead = create_lead(agent)
    pending = create_follow_up(agent, lead)
    done = complete_follow_up(agent, create_follow_up(agent, lead))

    console.deactivate_user(agent, second_agent)

    expected_follow_up = pending | {"owner_id": second_agent.id, "version": 2}
    assert second_agent.list_event_data("followup.updated")[-1] == expected_follow_up
    assert second_agent.get_json(f"/follow-ups/{done['id']}")["owner_id"] == agent.id


def test_deactivation_page_counts_the_work(console, board, agent):
    board.add_card(agent)

    text = console.get_text(f"/console/team/{agent.id}/deactivate")

    assert "0 conversas, 1 cartão em andamento" in text


@pytest.mark.parametrize("successor_fixture", ["agent", "other_manager"])
def test_invalid_successor_changes_nothing(console, agent, request, successor_fixture):
    response = console.deactivate_user(agent, request.getfixturevalue(successor_fixture))

    assert response.status_code == 422
    assert agent.get_json("/me")["role"] == "agent"
