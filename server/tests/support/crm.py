"""Creates CRM records through the API."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.times import get_past_time
from trato.pipelines.service import create_default_pipeline


class Board:
    """A pipeline with the default stages."""

    def __init__(self, runtime, tenant):
        with runtime.sessions.begin() as session:
            pipeline = create_default_pipeline(session, tenant.organization.id)
        self.id = str(pipeline.id)
        self.stage_ids = {stage.name: str(stage.id) for stage in pipeline.stages}

    def build_card(self, **fields):
        return {"id": str(uuid4()), "pipeline_id": self.id, **fields}

    def add_card(self, user, subject=None, **fields):
        reference = build_subject_reference(subject or create_lead(user))
        return user.create_record("/cards", **self.build_card(**reference, **fields))

    def move_card(self, user, card, stage_name, headers=None, **fields):
        move = {"version": card["version"], "stage_id": self.stage_ids[stage_name], **fields}
        return user.post(f"/cards/{card['id']}/move", json=move, headers=headers)

    def get_totals(self, user, **params):
        """Return (card_count, value_cents) by stage name, for the stages that have cards."""
        names = {stage_id: name for name, stage_id in self.stage_ids.items()}
        return {
            names[item["stage_id"]]: (item["card_count"], item["value_cents"])
            for item in user.list_items(f"/pipelines/{self.id}/totals", **params)
            if item["card_count"]
        }


def build_subject_reference(subject):
    return {
        "subject_type": "company" if "tax_id" in subject else "lead",
        "subject_id": subject["id"],
    }


def post_record(user, path, **fields):
    return user.post(path, json={"id": str(uuid4()), **fields})


def patch_record(user, path, record, **fields):
    return user.patch(f"{path}/{record['id']}", json={"version": record["version"], **fields})


def create_lead(user, name="Ana Souza", **fields):
    return user.create_record("/leads", name=name, **fields)


def create_company(user, name="Clínica Sorriso", **fields):
    return user.create_record("/companies", name=name, **fields)


def create_contact(user, name="Ana Souza", **fields):
    return user.create_record("/contacts", name=name, **fields)


def create_note(user, subject, body="Prefere MDF branco", **fields):
    return user.create_record("/notes", **build_subject_reference(subject), body=body, **fields)


def create_follow_up(user, subject, due_in_hours=24, **fields):
    return user.create_record(
        "/follow-ups",
        **build_subject_reference(subject),
        title="Ligar",
        due_at=get_past_time(hours=-due_in_hours).isoformat(),
        **fields,
    )


def complete_follow_up(user, follow_up):
    # The server replaces a future time with its current time.
    done_at = get_past_time(hours=-1).isoformat()
    return patch_record(user, "/follow-ups", follow_up, done_at=done_at).raise_for_status().json()


def list_history(user, subject, kind=None):
    """Return the subject's activities, oldest first."""
    items = user.list_items("/activities", **build_subject_reference(subject), limit=200)
    return [item for item in reversed(items) if kind in (None, item["kind"])]


def get_error(response):
    return response.status_code, response.json()["code"]


def list_invalid_fields(response):
    return [error["field"] for error in response.json().get("errors", [])]


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))
