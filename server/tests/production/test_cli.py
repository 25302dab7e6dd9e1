from uuid import uuid4

import pytest
from click.testing import CliRunner

from dev.production_stack import build_production_variables
from dev.storage import find_free_port
from tests.support.console import extract_link, extract_text
from tests.support.drafts import list_outcomes
from tests.support.oauth import submit_credentials
from trato.cli import main

CREATE_ARGUMENTS = ["create-organization", "Ótica Visão", "--manager-email", "dona@example.com"]


@pytest.fixture
def run_cli(environment, runtime):
    runner = CliRunner(env=build_production_variables(environment), catch_exceptions=False)
    return lambda *arguments, **variables: runner.invoke(main, arguments, env=variables)


def test_new_organization_has_a_pipeline_and_quick_replies(run_cli, client):
    link = extract_link(run_cli(*CREATE_ARGUMENTS).output)

    client.post(link, data={"name": "Olga Melo", "password": "uma senha longa"})

    assert "Vendas" in extract_text(client.get("/console/pipelines"))
    assert "Boas-vindas" in extract_text(client.get("/console/quick-replies"))


def test_list_shows_the_chosen_features(run_cli):
    run_cli(*CREATE_ARGUMENTS, "--feature", "ai", "--feature", "documents")

    assert run_cli("list-organizations").output.endswith("\tÓtica Visão\tai documents\n")


@pytest.mark.parametrize(
    ("option", "field_name"), [("--manager-email", "email"), ("--timezone", "timezone")]
)
def test_invalid_option_creates_nothing(run_cli, option, field_name):
    result = run_cli(*CREATE_ARGUMENTS, option, "invalid")

    assert result.output.startswith(f"Error: {field_name}:")
    assert run_cli("list-organizations").output == ""


def test_plan_change_reaches_the_phones(run_cli, tenant, agent):
    run_cli("set-features", str(tenant.organization.id), "ai")

    assert agent.list_event_data("organization.updated")[-1]["plan_features"] == ["ai"]


def test_unknown_organization_is_reported(run_cli):
    assert "was not found" in run_cli("set-features", str(uuid4())).output


def test_operator_invites_another_manager(run_cli, client, tenant):
    result = run_cli("invite-manager", str(tenant.organization.id), "socio@example.com")

    assert "socio@example.com" in client.get(extract_link(result.output)).text


def test_operator_makes_a_reset_link(run_cli, client, tenant):
    link = extract_link(run_cli("reset-password", tenant.manager.email).output)

    client.post(link, data={"password": "uma senha nova"})

    assert submit_credentials(client, tenant.manager.email, "uma senha nova").is_redirect


@pytest.mark.parametrize("lost_event_count", [0, 1])
def test_reset_sync_expires_every_earlier_cursor(run_cli, agent, lost_event_count):
    cursor = int(agent.get("/me").headers["X-Event-Sequence"]) + lost_event_count

    run_cli("reset-sync")
    agent.patch("/me", json={"status": "away"})

    assert agent.get("/events", params={"after_sequence": cursor}).status_code == 410


def test_events_continue_after_reset_sync(run_cli, agent):
    run_cli("reset-sync")
    cursor = agent.get("/me").headers["X-Event-Sequence"]

    agent.patch("/me", json={"status": "away"})

    assert len(agent.list_items("/events", after_sequence=cursor)) == 1


def test_reset_sync_fails_a_queued_message_as_unconfirmed(run_cli, agent, worker, whatsapp):
    conversation_id = whatsapp.receive_text()
    agent.send_text(conversation_id)

    run_cli("reset-sync")
    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["unconfirmed"]


def test_unreachable_database_is_reported_without_its_password(run_cli):
    database_url = f"postgresql://trato:hunter2@127.0.0.1:{find_free_port()}/trato"

    result = run_cli("migrate", DATABASE_URL=database_url)

    assert result.output.startswith("Error: PostgreSQL at DATABASE_URL")
    assert "hunter2" not in result.output
