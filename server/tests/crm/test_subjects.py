from uuid import uuid4

from tests.support.crm import create_company, create_contact, create_lead


def test_lead_comes_with_its_contact_and_company(agent):
    contact = create_contact(agent)
    company = create_company(agent)
    lead = create_lead(agent, contact_id=contact["id"], company_id=company["id"])

    profiles = agent.get_json("/subjects", ids=[lead["id"]])

    assert profiles == {"leads": [lead], "companies": [company], "contacts": [contact]}


def test_unknown_id_is_skipped(agent):
    company = create_company(agent)

    profiles = agent.get_json("/subjects", ids=[str(uuid4()), company["id"]])

    assert profiles == {"leads": [], "companies": [company], "contacts": []}


def test_subject_of_another_organization_is_skipped(agent, other_manager):
    lead = create_lead(agent)

    assert other_manager.get_json("/subjects", ids=[lead["id"]])["leads"] == []
