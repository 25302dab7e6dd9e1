"""One card per two conversations, a tenth for companies, each with a note and a follow-up."""

from datetime import timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

from faker import Faker
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import load_account_user
from dev.bulk_insert import copy_rows
from trato.activities.models import Activity
from trato.activities.schemas import StageMovePayload
from trato.cards.models import Card
from trato.companies.models import Company
from trato.contacts.models import Contact
from trato.core.clock import get_current_time
from trato.follow_ups.models import FollowUp
from trato.leads.models import Lead
from trato.notes.models import Note
from trato.pipelines.models import Pipeline, Stage

Row = dict[str, Any]


def add_rows(session: Session, org_id: UUID, conversation_count: int, random: Random) -> None:
    faker = Faker("pt_BR")
    faker.seed_instance(random.random())
    card_count = conversation_count // 2
    companies = [_generate_company(org_id, faker) for _ in range(card_count // 10)]
    # The generated contacts are older than the seeded ones.
    contacts = session.execute(
        select(Contact.id.label("contact_id"), Contact.name, Contact.tags, Contact.created_at)
        .where(Contact.org_id == org_id)
        .order_by(Contact.created_at)
        .limit(card_count - len(companies))
    )
    leads = [
        {
            **contact,
            "id": uuid4(),
            "org_id": org_id,
            "company_id": random.choice(companies)["id"] if random.random() < 0.3 else None,
        }
        for contact in contacts.mappings()
    ]
    subjects = [
        {"org_id": org_id, "subject_type": subject_type, "subject_id": row["id"]}
        for subject_type, rows in [("lead", leads), ("company", companies)]
        for row in rows
    ]
    copy_rows(session, Company, companies)
    copy_rows(session, Lead, leads)
    _add_subject_records(session, org_id, subjects, random)


def _add_subject_records(
    session: Session, org_id: UUID, subjects: list[Row], random: Random
) -> None:
    pipeline = session.scalars(
        select(Pipeline).filter_by(org_id=org_id).order_by(Pipeline.created_at).limit(1)
    ).one()
    user_ids = [
        load_account_user(session, name).id for name in ["manager", "agent", "second-agent"]
    ]
    cards, activities, notes, follow_ups = [], [], [], []
    for subject in subjects:
        stage = random.choice(pipeline.stages)
        card = _generate_card(stage, random.choice(user_ids), random)
        cards.append(subject | card)
        activities.append(subject | _generate_stage_move(card, pipeline, stage))
        notes.append(subject | _generate_note(card))
        follow_ups.append(subject | _generate_follow_up(card, random))
    copy_rows(session, Card, cards)
    copy_rows(session, Activity, activities)
    copy_rows(session, Note, notes)
    copy_rows(session, FollowUp, follow_ups)


def _generate_company(org_id: UUID, faker: Faker) -> Row:
    return {
        "id": uuid4(),
        "org_id": org_id,
        "name": faker.company(),
        "tax_id": faker.company_id(),
        "email": faker.safe_email(),
        "tags": [],
        "created_at": get_current_time() - timedelta(days=365),
    }


def _generate_card(stage: Stage, owner_id: UUID, random: Random) -> Row:
    entered_at = get_current_time() - timedelta(days=random.uniform(0, 360))
    return {
        "id": uuid4(),
        "pipeline_id": stage.pipeline_id,
        "stage_id": stage.id,
        "value_cents": random.randrange(500, 50_000) * 100,
        "owner_id": owner_id,
        "stage_entered_at": entered_at,
        "created_at": entered_at,
    }


def _generate_stage_move(card: Row, pipeline: Pipeline, stage: Stage) -> Row:
    payload = StageMovePayload(
        user_id=card["owner_id"],
        card_id=card["id"],
        pipeline_name=pipeline.name,
        from_stage_name=None,
        to_stage_name=stage.name,
        to_stage_kind=stage.kind,
        lost_reason=None,
    )
    return {
        "id": uuid4(),
        "kind": "stage_move",
        "at": card["created_at"],
        "payload": payload.model_dump_json(),
    }


def _generate_note(card: Row) -> Row:
    return {
        "id": uuid4(),
        "author_id": card["owner_id"],
        "body": "Pediu o orçamento com montagem e entrega incluídas.",
        "created_at": card["created_at"],
        "updated_at": card["created_at"],
    }


def _generate_follow_up(card: Row, random: Random) -> Row:
    is_open = random.random() < 0.2
    open_due_at = get_current_time() + timedelta(days=random.uniform(-10, 30))
    return {
        "id": uuid4(),
        "owner_id": card["owner_id"],
        "title": "Retornar sobre o orçamento",
        "due_at": open_due_at if is_open else card["created_at"],
        "done_at": None if is_open else card["created_at"],
    }
