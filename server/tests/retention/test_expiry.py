import pytest

from dev.webhook_payloads import build_message
from tests.support.crm import create_lead, create_note
from tests.support.database import backdate_rows, count_rows
from tests.support.oauth import request_code
from trato.accounts.invitations import create_invitation
from trato.accounts.models import Invitation
from trato.accounts.schemas import InvitationCreate
from trato.auth.models import AuthorizationCode
from trato.idempotency.models import IdempotencyKey, Tombstone
from trato.messages.models import MessageChange


@pytest.mark.parametrize(("age_days", "is_kept"), [(364, True), (366, False)])
def test_idempotency_key_expires_after_a_year(runtime, worker, agent, age_days, is_kept):
    agent.patch("/me", json={"status": "away"}, headers={"Idempotency-Key": "key-1"})
    backdate_rows(runtime, IdempotencyKey.created_at, days=age_days)

    worker.run_periodic_task("idempotency.delete_expired")

    assert (count_rows(runtime, IdempotencyKey) > 0) == is_kept


@pytest.mark.parametrize(("age_days", "is_kept"), [(364, True), (366, False)])
def test_tombstone_expires_after_a_year(runtime, worker, agent, age_days, is_kept):
    agent.delete(f"/notes/{create_note(agent, create_lead(agent))['id']}")
    backdate_rows(runtime, Tombstone.created_at, days=age_days)

    worker.run_periodic_task("idempotency.delete_expired")

    assert (count_rows(runtime, Tombstone) > 0) == is_kept


@pytest.mark.parametrize(("age_days", "is_kept"), [(7 + 29, True), (7 + 31, False)])
def test_invitation_is_deleted_30_days_after_it_expires(runtime, worker, tenant, age_days, is_kept):
    with runtime.sessions.begin() as session:
        draft = InvitationCreate(email="nova@example.com", role="agent")
        create_invitation(session, tenant.organization.id, draft)
    backdate_rows(runtime, Invitation.expires_at, days=age_days)

    worker.run_periodic_task("accounts.delete_expired")

    assert (count_rows(runtime, Invitation) > 0) == is_kept


@pytest.mark.parametrize(("age_days", "is_kept"), [(7, True), (9, False)])
def test_change_without_its_message_expires(runtime, worker, whatsapp, age_days, is_kept):
    whatsapp.post_value(messages=[build_message("revoke", {"original_message_id": "wamid.1"})])
    backdate_rows(runtime, MessageChange.received_at, days=age_days)

    worker.run_periodic_task("messages.delete_expired_changes")

    assert (count_rows(runtime, MessageChange) > 0) == is_kept


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(0, True), (6, False)])
def test_unused_authorization_code_expires(client, runtime, worker, tenant, age_minutes, is_kept):
    request_code(client, tenant.agent.email)
    backdate_rows(runtime, AuthorizationCode.expires_at, minutes=age_minutes)

    worker.run_periodic_task("auth.delete_expired")

    assert (count_rows(runtime, AuthorizationCode) > 0) == is_kept
