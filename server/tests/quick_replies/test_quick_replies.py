from uuid import uuid4

import httpx
import pytest

from tests.support.services import call_service
from trato.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from trato.quick_replies import service
from trato.quick_replies.schemas import QuickReplyCreate, QuickReplyUpdate

FIELDS = {"shortcut": "oi", "title": "Saudação", "body": "Oi {contact.first_name}"}


def create_reply(runtime, user, **fields):
    draft = QuickReplyCreate(**{"id": uuid4(), **FIELDS, **fields})
    return call_service(runtime, user, service.create_quick_reply, draft)


def update_reply(runtime, user, reply, **fields):
    update = QuickReplyUpdate(version=reply.version, **FIELDS | fields)
    return call_service(runtime, user, service.update_quick_reply, reply.id, update)


@pytest.fixture
def reply(runtime, tenant):
    return create_reply(runtime, tenant.manager)


def test_reply_is_listed_only_in_its_organization(agent, other_manager, reply):
    assert agent.list_ids("/quick-replies") == [str(reply.id)]
    assert other_manager.list_ids("/quick-replies") == []


def test_update_publishes_the_listed_record(agent, runtime, tenant, reply):
    update_reply(runtime, tenant.manager, reply, body="Olá\nTudo bem?")

    [item] = agent.list_items("/quick-replies")
    assert (item["body"], item["version"]) == ("Olá\nTudo bem?", 2)
    assert agent.list_event_data("quick_reply.updated")[-1] == item


def test_repeated_create_returns_the_first_reply(runtime, tenant, reply):
    assert create_reply(runtime, tenant.manager, id=reply.id, title="Outro") == reply


def test_shortcut_is_normalized(runtime, tenant):
    assert create_reply(runtime, tenant.manager, shortcut=" /Bom  Dia").shortcut == "bom-dia"


def test_duplicate_shortcut_is_refused(runtime, tenant, reply):
    with pytest.raises(InvalidFieldError, match="shortcut"):
        create_reply(runtime, tenant.manager, shortcut="/OI")


def test_stale_version_is_refused(runtime, tenant, reply):
    update_reply(runtime, tenant.manager, reply)

    with pytest.raises(ConflictError, match="version"):
        update_reply(runtime, tenant.manager, reply)


def test_deletion_publishes_a_removal(agent, runtime, tenant, reply):
    call_service(runtime, tenant.manager, service.delete_quick_reply, reply.id)

    removal = {"record_type": "quick_reply", "id": str(reply.id)}
    assert agent.list_event_data("record.removed") == [removal]
    assert agent.list_ids("/quick-replies") == []


def test_agent_cannot_change_replies(runtime, tenant, reply):
    with pytest.raises(ForbiddenError):
        create_reply(runtime, tenant.agent, shortcut="pix")
    with pytest.raises(ForbiddenError):
        update_reply(runtime, tenant.agent, reply)
    with pytest.raises(ForbiddenError):
        call_service(runtime, tenant.agent, service.delete_quick_reply, reply.id)


def test_manager_of_another_organization_cannot_update_a_reply(runtime, other_tenant, reply):
    with pytest.raises(NotFoundError):
        update_reply(runtime, other_tenant.manager, reply)


def test_starter_replies_are_listed_by_shortcut(agent, runtime, tenant):
    with runtime.sessions.begin() as session:
        service.add_starter_quick_replies(session, tenant.organization.id)

    shortcuts = [item["shortcut"] for item in agent.list_items("/quick-replies")]
    assert shortcuts == ["momento", "oi", "retorno", "tchau"]


def test_control_endpoint_adds_a_reply(agent, tenant, environment, fakes_app):
    url = f"{environment.fakes_url}/tenants/{tenant.organization.id}/quick-replies"

    created = httpx.post(url, json=FIELDS).json()

    assert agent.list_items("/quick-replies") == [created]
