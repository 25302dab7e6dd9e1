from functools import partial

import pytest

from tests.support.waiting import run_concurrently


@pytest.fixture
def conversation_id(whatsapp):
    return whatsapp.receive_text()


def test_first_of_two_concurrent_claims_wins(agent, second_agent, conversation_id):
    claims = [partial(user.claim_conversation, conversation_id) for user in (agent, second_agent)]

    responses = run_concurrently(claims)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_lost_claim_does_not_reveal_the_conversation(agent, second_agent, conversation_id):
    second_agent.claim_conversation(conversation_id)

    problem = agent.claim_conversation(conversation_id).json()

    assert (problem["code"], problem["current"]) == ("already_assigned", None)


def test_agent_cannot_take_over_a_colleagues_conversation(agent, second_agent, conversation_id):
    second_agent.claim_conversation(conversation_id)

    assert agent.claim_conversation(conversation_id, second_agent.id).status_code == 404


def test_manager_takes_over_by_naming_the_current_assignee(agent, manager, conversation_id):
    agent.claim_conversation(conversation_id)

    assert manager.claim_conversation(conversation_id, agent.id).json()["assignee_id"] == manager.id


def test_replayed_claim_succeeds_without_undoing_a_takeover(agent, manager, conversation_id):
    headers = {"Idempotency-Key": "key-1"}
    agent.claim_conversation(conversation_id, headers=headers)
    manager.claim_conversation(conversation_id, agent.id)

    replay = agent.claim_conversation(conversation_id, headers=headers)

    assert replay.status_code == 200
    assert manager.get_conversation(conversation_id)["assignee_id"] == manager.id


def test_assignee_must_belong_to_the_organization(manager, other_manager, conversation_id):
    update = {"assignee_id": other_manager.id, "expected_assignee_id": None}

    response = manager.post(f"/conversations/{conversation_id}/assign", json=update)

    assert response.json()["errors"][0]["field"] == "assignee_id"
