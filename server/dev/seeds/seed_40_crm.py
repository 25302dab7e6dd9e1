from calendar import SATURDAY
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import create_actor, load_account_user
from trato.auth.actor import Actor
from trato.cards.moves import move_card
from trato.cards.schemas import CardCreate, CardDraft, CardMove
from trato.cards.service import create_card
from trato.companies.schemas import CompanyCreate
from trato.companies.service import create_company
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactCreate, ContactUpdate
from trato.contacts.service import create_contact, update_contact
from trato.conversations.models import Conversation
from trato.core.clock import get_current_time
from trato.follow_ups.schemas import FollowUpCreate, FollowUpUpdate
from trato.follow_ups.service import create_follow_up, update_follow_up
from trato.leads.schemas import LeadCreate
from trato.leads.service import create_lead
from trato.notes.schemas import NoteCreate
from trato.notes.service import create_note
from trato.pipelines.models import StageKind
from trato.pipelines.schemas import NameInput, PipelineOut
from trato.pipelines.service import create_default_pipeline, get_pipeline
from trato.pipelines.stages import rename_stage

CORPORATE_STAGE_NAMES = ["Prospecção", "Visita técnica", "Projeto", "Contrato"]
BUSINESS_HOURS = range(9, 18)


@dataclass(frozen=True)
class SeedDeal:
    name: str
    owner_account: str
    stage_name: str
    value_reais: int
    days_in_stage: int
    # The fields of a new contact or company. A lead without them has a seeded conversation.
    details: dict[str, Any] = field(default_factory=dict)
    tags: list[str] = field(default_factory=list)
    note: str | None = None
    # Business hours until each open follow-up is due, by title.
    follow_ups: dict[str, int] = field(default_factory=dict)
    completed_follow_up: str | None = None
    company_contact_name: str | None = None


LEAD_DEALS = [
    SeedDeal(
        "Ana Souza",
        "agent",
        "Proposta",
        14_900,
        2,
        tags=["cozinha", "instagram"],
        note="Cozinha em L, 3,20 m por 2,40 m. Prefere MDF branco com puxador cava.",
        follow_ups={"Enviar o projeto 3D da cozinha": 3},
        completed_follow_up="Confirmar as medidas",
    ),
    SeedDeal(
        "Conceição Ferreira",
        "agent",
        "Ganho",
        8_750,
        0,
        tags=["dormitório"],
        follow_ups={"Perguntar como foi a montagem": 18},
    ),
    SeedDeal(
        "Marcos Vinícius de Oliveira Albuquerque",
        "agent",
        "Negociação",
        6_480,
        5,
        tags=["home office"],
        note="A Marta liberou até 5% de desconto no Pix.",
        follow_ups={"Responder sobre o desconto no Pix": -3},
    ),
    SeedDeal(
        "Patrícia Gomes",
        "agent",
        "Proposta",
        3_200,
        17,
        tags=["painel"],
        follow_ups={"Ligar para saber a decisão": -17},
    ),
    SeedDeal("Helena Castro", "agent", "Novo", 0, 1, {"phone": "11 97410-2258"}, ["indicação"]),
    SeedDeal(
        "Otávio Mendes",
        "second-agent",
        "Contato feito",
        11_300,
        23,
        {"phone": "11 96325-7741", "email": "otavio.mendes@example.com"},
        ["closet"],
        note="Só recebe as chaves do apartamento em março.",
    ),
    SeedDeal("Renata Siqueira", "second-agent", "Ganho", 21_600, 0, {"phone": "11 98852-1470"}),
    SeedDeal("Gustavo Pires", "agent", "Perdido", 5_400, 9, {"phone": "19 99741-3036"}),
    SeedDeal(
        "Beatriz Nogueira",
        "manager",
        "Novo",
        32_000,
        3,
        {"phone": "11 99630-8124", "email": "beatriz@example.com"},
        ["arquiteta"],
        follow_ups={"Apresentar o programa de parceria": 9},
    ),
]

COMPANY_DEALS = [
    SeedDeal(
        "Tanaka Engenharia",
        "second-agent",
        "Contrato",
        58_800,
        1,
        {"tax_id": "11.222.333/0001-81", "phone": "11 3255-4100", "email": "compras@example.com"},
        ["escritório"],
        note="12 estações de trabalho aprovadas. Pedem faturamento em 30/60/90.",
        follow_ups={"Enviar o contrato": -1},
        company_contact_name="Ricardo Tanaka",
    ),
    SeedDeal(
        "Clínica Vale Sereno",
        "manager",
        "Visita técnica",
        24_500,
        19,
        {"tax_id": "12.ABC.345/01DE-35", "phone": "51 3028-7700"},
        ["saúde"],
        follow_ups={"Propor os móveis da nova unidade": -9, "Conferir o reparo da porta": 25},
        company_contact_name="Sérgio Matos",
    ),
    SeedDeal(
        "Pousada Maré Mansa",
        "agent",
        "Prospecção",
        96_000,
        4,
        {"phone": "12 3862-5510"},
        ["hotelaria"],
        follow_ups={"Agendar a medição das suítes": 33},
    ),
]


def add_seed_data(session: Session) -> None:
    create_default_pipeline(session, load_account_user(session, "basic-plan").org_id)
    actors = {
        name: create_actor(session, load_account_user(session, name))
        for name in ["manager", "agent", "second-agent"]
    }
    sales = create_default_pipeline(session, actors["manager"].org_id)
    corporate = _create_corporate_pipeline(session, actors["manager"])
    for pipeline, deals, add_subject in [
        (sales, LEAD_DEALS, _add_lead),
        (corporate, COMPANY_DEALS, _add_company),
    ]:
        for deal in deals:
            actor = actors[deal.owner_account]
            card, moves = _build_card_history(pipeline, deal)
            subject = add_subject(session, actor, deal, card)
            for move in moves:
                move_card(session, actor, card.id, move)
            _add_notes_and_follow_ups(session, actor, deal, subject)


def _create_corporate_pipeline(session: Session, manager: Actor) -> PipelineOut:
    pipeline = create_default_pipeline(session, manager.org_id, "Corporativo")
    for stage, name in zip(pipeline.stages, CORPORATE_STAGE_NAMES, strict=False):
        rename_stage(session, manager, stage.id, NameInput(name=name))
    return get_pipeline(session, manager, pipeline.id)


def _build_card_history(pipeline: PipelineOut, deal: SeedDeal) -> tuple[CardDraft, list[CardMove]]:
    """Return a card in the first stage, and its moves to `deal.stage_name`, two days apart."""
    last_stage = next(stage for stage in pipeline.stages if stage.name == deal.stage_name)
    stages = [
        stage
        for stage in pipeline.stages[1 : last_stage.position + 1]
        if stage.kind == StageKind.OPEN or stage == last_stage
    ]
    created_at = get_current_time() - timedelta(days=deal.days_in_stage + 2 * len(stages))
    card = CardDraft(
        id=uuid4(),
        pipeline_id=pipeline.id,
        value_cents=deal.value_reais * 100,
        created_at=created_at,
    )
    return card, [
        CardMove(
            version=version,
            stage_id=stage.id,
            moved_at=created_at + timedelta(days=2 * version),
            lost_reason="Fechou com um concorrente",
        )
        for version, stage in enumerate(stages, start=1)
    ]


def _add_lead(session: Session, actor: Actor, deal: SeedDeal, card: CardDraft) -> dict[str, Any]:
    draft = LeadCreate(id=uuid4(), name=deal.name, tags=deal.tags, card=card)
    if deal.details:
        contact = ContactCreate(id=uuid4(), name=deal.name, **deal.details)
        draft.contact_id = create_contact(session, actor, contact).id
    else:
        draft.contact_id = _load_contact(session, deal.name).id
        draft.source_conversation_id = session.scalar(
            select(Conversation.id).filter_by(contact_id=draft.contact_id)
        )
    return {"subject_type": "lead", "subject_id": create_lead(session, actor, draft).id}


def _add_company(session: Session, actor: Actor, deal: SeedDeal, card: CardDraft) -> dict[str, Any]:
    draft = CompanyCreate(id=uuid4(), name=deal.name, tags=deal.tags, **deal.details)
    create_company(session, actor, draft)
    subject: dict[str, Any] = {"subject_type": "company", "subject_id": draft.id}
    create_card(session, actor, CardCreate(**card.model_dump(), **subject))
    if deal.company_contact_name:
        contact = _load_contact(session, deal.company_contact_name)
        update = ContactUpdate(version=contact.version, company_id=draft.id)
        update_contact(session, actor, contact.id, update)
    return subject


def _add_notes_and_follow_ups(
    session: Session, actor: Actor, deal: SeedDeal, subject: dict[str, Any]
) -> None:
    local_time = get_current_time().astimezone(ZoneInfo(actor.timezone))
    current_hour = local_time.replace(minute=0, second=0, microsecond=0)
    entered_at = _add_business_hours(current_hour - timedelta(days=deal.days_in_stage), -1)
    if deal.note:
        note = NoteCreate(id=uuid4(), body=deal.note, created_at=entered_at, **subject)
        create_note(session, actor, note)
    for title, due_in_hours in deal.follow_ups.items():
        due_at = _add_business_hours(current_hour, due_in_hours)
        draft = FollowUpCreate(id=uuid4(), title=title, due_at=due_at, **subject)
        create_follow_up(session, actor, draft)
    if deal.completed_follow_up:
        draft = FollowUpCreate(
            id=uuid4(), title=deal.completed_follow_up, due_at=entered_at, **subject
        )
        create_follow_up(session, actor, draft)
        update_follow_up(session, actor, draft.id, FollowUpUpdate(version=1, done_at=entered_at))


def _add_business_hours(local_time: datetime, hour_count: int) -> datetime:
    """Add `hour_count`, which may be negative, skipping nights and weekends."""
    step = timedelta(hours=1 if hour_count > 0 else -1)
    for _ in range(abs(hour_count)):
        local_time += step
        while local_time.hour not in BUSINESS_HOURS or local_time.weekday() >= SATURDAY:
            local_time += step
    return local_time


def _load_contact(session: Session, name: str) -> Contact:
    return session.scalars(
        select(Contact).where(Contact.name == name, Contact.phone.is_not(None))
    ).one()
