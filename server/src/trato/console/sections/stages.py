from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form, Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.errors import NotFoundError
from trato.core.schemas import InputSchema
from trato.pipelines import stages
from trato.pipelines.models import StageKind
from trato.pipelines.schemas import NameInput, PipelineOut, StageCreate, StageOut
from trato.pipelines.service import get_pipeline
from trato.web.forms import WHOLE_FORM, FormState, SubmittedForm

router = create_console_router("/pipelines/{pipeline_id:uuid}/stages")

_ERROR_MESSAGES = {
    "too_many_stages": (WHOLE_FORM, f"Um funil pode ter até {stages.MAX_STAGE_COUNT} etapas."),
    "last_open_stage": (WHOLE_FORM, "O funil precisa de pelo menos uma etapa em andamento."),
}


class _StageRemoval(InputSchema):
    destination_stage_id: UUID


def _load_pipeline(
    session: DatabaseSession, actor: CurrentManager, pipeline_id: UUID
) -> PipelineOut:
    return get_pipeline(session, actor, pipeline_id)


_Pipeline = Annotated[PipelineOut, Depends(_load_pipeline)]


def _find_stage(pipeline: _Pipeline, stage_id: UUID) -> StageOut:
    for stage in pipeline.stages:
        if stage.id == stage_id:
            return stage
    raise NotFoundError("Stage", stage_id)


_Stage = Annotated[StageOut, Depends(_find_stage)]


@router.get("/new")
def show_new_stage(renderer: Renderer, pipeline: _Pipeline) -> Response:
    form = FormState({"kind": StageKind.OPEN})
    return renderer.render_page("console/pipelines/stage.html", form, pipeline=pipeline)


@router.post("/new")
def submit_new_stage(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    pipeline: _Pipeline,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        stages.add_stage(session, actor, pipeline.id, form.parse_values(StageCreate))
        return renderer.redirect_to(f"/console/pipelines/{pipeline.id}", "Etapa adicionada.")
    return renderer.render_page("console/pipelines/stage.html", form, pipeline=pipeline)


@router.get("/{stage_id:uuid}")
def show_stage(renderer: Renderer, pipeline: _Pipeline, stage: _Stage) -> Response:
    form = FormState({"name": stage.name})
    return renderer.render_page(
        "console/pipelines/stage.html", form, pipeline=pipeline, stage=stage
    )


@router.post("/{stage_id:uuid}")
def submit_stage_name(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    pipeline: _Pipeline,
    stage: _Stage,
) -> Response:
    with form.capture_errors():
        stages.rename_stage(session, actor, stage.id, form.parse_values(NameInput))
        return renderer.redirect_to(f"/console/pipelines/{pipeline.id}", "Etapa salva.")
    return renderer.render_page(
        "console/pipelines/stage.html", form, pipeline=pipeline, stage=stage
    )


@router.post("/{stage_id:uuid}/position")
def submit_stage_position(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    pipeline: _Pipeline,
    stage: _Stage,
    index: Annotated[int, Form(ge=0, lt=stages.MAX_STAGE_COUNT)],
) -> Response:
    stage_ids = [item.id for item in pipeline.stages if item.id != stage.id]
    stage_ids.insert(index, stage.id)
    stages.reorder_stages(session, actor, pipeline.id, stage_ids)
    return renderer.redirect_to(f"/console/pipelines/{pipeline.id}")


@router.get("/{stage_id:uuid}/remove")
def show_stage_removal(renderer: Renderer, pipeline: _Pipeline, stage: _Stage) -> Response:
    return _render_removal(renderer, pipeline, stage, FormState())


@router.post("/{stage_id:uuid}/remove")
def submit_stage_removal(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    pipeline: _Pipeline,
    stage: _Stage,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        removal = form.parse_values(_StageRemoval)
        stages.remove_stage(session, actor, stage.id, removal.destination_stage_id)
        return renderer.redirect_to(f"/console/pipelines/{pipeline.id}", "Etapa removida.")
    return _render_removal(renderer, pipeline, stage, form)


def _render_removal(
    renderer: Renderer, pipeline: PipelineOut, stage: StageOut, form: FormState
) -> Response:
    return renderer.render_page(
        "console/pipelines/removal.html",
        form,
        pipeline=pipeline,
        stage=stage,
        destinations=[(item.id, item.name) for item in pipeline.stages if item.id != stage.id],
    )
