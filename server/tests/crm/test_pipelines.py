from uuid import UUID

import pytest

from dev.accounts import create_actor
from tests.support.crm import list_history
from trato.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from trato.pipelines import service, stages
from trato.pipelines.schemas import NameInput, StageCreate

NEW_NAME = NameInput(name="Pós-venda")


@pytest.fixture
def call_service(runtime, tenant):
    def call_service(function, *arguments, user=tenant.manager):
        with runtime.sessions.begin() as session:
            return function(session, create_actor(session, user), *arguments)

    return call_service


@pytest.fixture
def pipeline_id(board):
    return UUID(board.id)


@pytest.fixture
def stage_ids(board):
    return [UUID(stage_id) for stage_id in board.stage_ids.values()]


def list_stage_names(user, pipeline_id):
    """Return the names in order, after checking that the event and the record agree."""
    pipeline = user.get_json(f"/pipelines/{pipeline_id}")
    assert user.list_event_data("pipeline.updated")[-1] == pipeline
    assert all(stage["position"] == index for index, stage in enumerate(pipeline["stages"]))
    return [stage["name"] for stage in pipeline["stages"]]


def test_pipelines_are_listed_oldest_first(call_service, agent, board):
    call_service(service.create_pipeline, NEW_NAME)

    assert [item["name"] for item in agent.list_items("/pipelines")] == ["Vendas", "Pós-venda"]


def test_other_organization_cannot_read_pipeline(other_manager, board):
    assert other_manager.list_items("/pipelines") == []
    assert other_manager.get(f"/pipelines/{board.id}/totals").status_code == 404


def test_renamed_pipeline_is_published(call_service, agent, pipeline_id):
    call_service(service.rename_pipeline, pipeline_id, NEW_NAME)

    assert agent.list_event_data("pipeline.updated")[-1]["name"] == "Pós-venda"


def test_empty_pipeline_can_be_deleted(call_service, agent, pipeline_id):
    call_service(service.delete_pipeline, pipeline_id)

    assert agent.list_items("/pipelines") == []
    assert agent.list_event_data("record.removed")[0]["id"] == str(pipeline_id)


def test_pipeline_with_cards_cannot_be_deleted(call_service, agent, board, pipeline_id):
    board.add_card(agent)

    with pytest.raises(ConflictError, match="has cards"):
        call_service(service.delete_pipeline, pipeline_id)


def test_new_open_stage_precedes_won_and_lost(call_service, agent, pipeline_id):
    call_service(stages.add_stage, pipeline_id, StageCreate(name="Contrato"))

    assert list_stage_names(agent, pipeline_id)[-3:] == ["Contrato", "Ganho", "Perdido"]


def test_stage_can_be_renamed(call_service, agent, pipeline_id, stage_ids):
    call_service(stages.rename_stage, stage_ids[0], NEW_NAME)

    assert list_stage_names(agent, pipeline_id)[0] == "Pós-venda"


def test_stages_can_be_reordered(call_service, agent, board, pipeline_id, stage_ids):
    call_service(stages.reorder_stages, pipeline_id, stage_ids[::-1])

    assert list_stage_names(agent, pipeline_id) == list(reversed(board.stage_ids))


def test_reordering_needs_every_stage(call_service, pipeline_id, stage_ids):
    with pytest.raises(InvalidFieldError):
        call_service(stages.reorder_stages, pipeline_id, stage_ids[1:])


def test_removed_stage_leaves_no_gap_in_positions(call_service, agent, pipeline_id, stage_ids):
    call_service(stages.remove_stage, stage_ids[1], stage_ids[0])

    assert list_stage_names(agent, pipeline_id)[:2] == ["Novo", "Proposta"]


def test_removing_stage_moves_its_cards(call_service, agent, board, lead, stage_ids):
    card = board.add_card(agent, lead)

    call_service(stages.remove_stage, stage_ids[0], stage_ids[2])

    expected = card | {"stage_id": board.stage_ids["Proposta"], "version": 2}
    assert agent.list_items("/cards") == agent.list_event_data("card.moved") == [expected]
    assert list_history(agent, lead)[-1]["payload"]["from_stage_name"] == "Novo"


def test_last_open_stage_cannot_be_removed(call_service, stage_ids):
    for stage_id in stage_ids[:3]:
        call_service(stages.remove_stage, stage_id, stage_ids[-1])

    with pytest.raises(ConflictError, match="only open stage"):
        call_service(stages.remove_stage, stage_ids[3], stage_ids[-1])


def test_agent_cannot_edit_pipelines(call_service, tenant, pipeline_id, stage_ids):
    for call in [
        (service.create_pipeline, NEW_NAME),
        (service.rename_pipeline, pipeline_id, NEW_NAME),
        (service.delete_pipeline, pipeline_id),
        (stages.add_stage, pipeline_id, StageCreate(name="Contrato")),
        (stages.rename_stage, stage_ids[0], NEW_NAME),
        (stages.reorder_stages, pipeline_id, stage_ids),
        (stages.remove_stage, stage_ids[0], stage_ids[1]),
    ]:
        with pytest.raises(ForbiddenError):
            call_service(*call, user=tenant.agent)


def test_manager_of_other_organization_cannot_edit_stage(call_service, other_tenant, stage_ids):
    with pytest.raises(NotFoundError):
        call_service(stages.rename_stage, stage_ids[0], NEW_NAME, user=other_tenant.manager)
