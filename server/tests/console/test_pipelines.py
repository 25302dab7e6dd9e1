from tests.support.console import extract_text


def get_stage_path(board, stage_name):
    return f"/console/pipelines/{board.id}/stages/{board.stage_ids[stage_name]}"


def list_stage_names(user):
    return [stage["name"] for stage in user.list_event_data("pipeline.updated")[-1]["stages"]]


def remove_stage(console, board, stage_name, destination_id):
    path = f"{get_stage_path(board, stage_name)}/remove"
    return console.submit_form(path, destination_stage_id=destination_id)


def test_manager_creates_a_pipeline(console, agent):
    console.submit_form("/console/pipelines/new", name="Atacado")

    assert [item["name"] for item in agent.list_items("/pipelines")] == ["Atacado"]


def test_manager_renames_a_pipeline(console, board, agent):
    console.submit_form(f"/console/pipelines/{board.id}", name="Varejo")

    assert [item["name"] for item in agent.list_items("/pipelines")] == ["Varejo"]


def test_manager_deletes_an_empty_pipeline(console, board, agent):
    console.submit_form(f"/console/pipelines/{board.id}/delete")

    assert agent.list_items("/pipelines") == []


def test_pipeline_with_cards_is_not_deleted(console, board, agent):
    board.add_card(agent)

    page = console.submit_form(f"/console/pipelines/{board.id}/delete")

    assert "ainda tem cartões" in extract_text(page)


def test_manager_adds_a_stage(console, board, agent):
    console.submit_form(f"/console/pipelines/{board.id}/stages/new", name="Medição", kind="open")

    assert list_stage_names(agent)[-3:] == ["Medição", "Ganho", "Perdido"]


def test_manager_renames_a_stage(console, board, agent):
    console.submit_form(get_stage_path(board, "Novo"), name="Entrada")

    assert list_stage_names(agent)[0] == "Entrada"


def test_manager_moves_a_stage(console, board, agent):
    console.submit_form(f"{get_stage_path(board, 'Novo')}/position", index=1)

    assert list_stage_names(agent)[:3] == ["Contato feito", "Novo", "Proposta"]


def test_stage_removal_moves_cards_to_the_chosen_stage(console, board, agent):
    board.add_card(agent, value_cents=500)

    remove_stage(console, board, "Novo", board.stage_ids["Proposta"])

    assert board.get_totals(agent) == {"Proposta": (1, 500)}


def test_stage_removal_requires_a_destination(console, board, agent):
    assert remove_stage(console, board, "Novo", "").status_code == 422
    assert "Novo" in list_stage_names(agent)
