import pytest

from trato.users.models import User


@pytest.fixture
def former_member(runtime, tenant, agent):
    with runtime.sessions.begin() as session:
        session.get(User, tenant.agent.id).is_active = False
    return agent


def test_profile_has_the_organization_role_and_plan(manager):
    profile = manager.get_json("/me")

    assert profile["organization"]["timezone"] == "America/Sao_Paulo"
    assert profile["role"] == "manager"
    assert profile["plan_features"] == ["ai", "instagram", "messenger", "documents"]


def test_profile_without_a_membership_has_no_organization(former_member):
    assert former_member.get_json("/me")["organization"] is None


def test_user_without_a_membership_reads_no_records(former_member):
    assert former_member.get("/conversations").json()["code"] == "no_membership"


def test_update_changes_only_the_given_fields(agent):
    user = agent.patch("/me", json={"status": "away"}).json()

    assert (user["status"], user["name"]) == ("away", "Bruno Lima")


def test_replayed_update_changes_nothing(agent):
    headers = {"Idempotency-Key": "key-1"}
    agent.patch("/me", json={"status": "away"}, headers=headers)
    agent.patch("/me", json={"status": "offline"})

    replay = agent.patch("/me", json={"status": "away"}, headers=headers)

    assert replay.json()["status"] == "offline"


def test_user_list_holds_only_colleagues(agent, second_agent, manager, other_manager):
    assert agent.list_ids("/users") == [agent.id, second_agent.id, manager.id]
