import pytest


@pytest.mark.parametrize(("value", "expected_variable"), [("agent.name", "agent.name"), ("", None)])
def test_manager_maps_a_template_parameter(console, template_id, agent, value, expected_variable):
    console.submit_form(f"/console/templates/{template_id}", **{"body.1": "contact.name"})

    console.submit_form(f"/console/templates/{template_id}", **{"body.1": value})

    [template] = agent.list_items("/templates")
    assert template["parameters"][0]["variable"] == expected_variable


def test_unknown_template_variable_is_refused(console, template_id):
    page = console.submit_form(f"/console/templates/{template_id}", **{"body.1": "unknown"})

    assert page.status_code == 422
