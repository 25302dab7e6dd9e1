from uuid import UUID

from fastapi import Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.errors import ConflictError
from trato.pipelines import service
from trato.pipelines.schemas import NameInput
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/pipelines")


@router.get("")
def show_pipelines(renderer: Renderer, session: DatabaseSession, actor: CurrentManager) -> Response:
    pipelines = service.list_pipelines(session, actor)
    return renderer.render_page("console/pipelines/list.html", pipelines=pipelines)


@router.get("/new")
def show_new_pipeline(renderer: Renderer) -> Response:
    return renderer.render_page("console/pipelines/new_pipeline.html")


@router.post("/new")
def submit_new_pipeline(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, form: SubmittedForm
) -> Response:
    with form.capture_errors():
        pipeline = service.create_pipeline(session, actor, form.parse_values(NameInput))
        return renderer.redirect_to(f"{router.prefix}/{pipeline.id}", "Funil criado.")
    return renderer.render_page("console/pipelines/new_pipeline.html", form)


@router.get("/{pipeline_id:uuid}")
def show_pipeline(renderer: Renderer, pipeline_id: UUID) -> Response:
    return _render_pipeline(renderer, pipeline_id)


@router.post("/{pipeline_id:uuid}")
def submit_pipeline_name(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    pipeline_id: UUID,
) -> Response:
    with form.capture_errors():
        service.rename_pipeline(session, actor, pipeline_id, form.parse_values(NameInput))
        return renderer.redirect_to(f"{router.prefix}/{pipeline_id}", "Nome salvo.")
    return _render_pipeline(renderer, pipeline_id, form)


@router.post("/{pipeline_id:uuid}/delete")
def submit_pipeline_deletion(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, pipeline_id: UUID
) -> Response:
    try:
        service.delete_pipeline(session, actor, pipeline_id)
    except ConflictError:
        message = "Este funil ainda tem cartões. Remova-os no aplicativo antes de excluí-lo."
        return renderer.redirect_to(f"{router.prefix}/{pipeline_id}", message, "error")
    return renderer.redirect_to(router.prefix, "Funil excluído.")


def _render_pipeline(
    renderer: Renderer, pipeline_id: UUID, form: FormState | None = None
) -> Response:
    pipeline = service.get_pipeline(renderer.session, renderer.actor, pipeline_id)
    totals = service.list_stage_totals(renderer.session, renderer.actor, pipeline_id)
    return renderer.render_page(
        "console/pipelines/pipeline.html",
        form or FormState({"name": pipeline.name}),
        pipeline=pipeline,
        card_counts={total.stage_id: total.card_count for total in totals},
    )
