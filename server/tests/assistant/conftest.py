import pytest

from dev.fakes.language_model import BASE_PATH, FakeLanguageModel
from tests.support.crm import Board, create_lead
from tests.support.times import get_past_time


@pytest.fixture
def add_deal(runtime, tenant):
    board = Board(runtime, tenant)

    def add_deal(user, name, stage="Novo", reais=100, days_in_stage=0, subject=None, **fields):
        """Return the new lead, or `subject`, after giving it a card."""
        subject = subject or create_lead(user, name, **fields)
        board.add_card(
            user,
            subject,
            stage_id=board.stage_ids[stage],
            value_cents=reais * 100,
            created_at=get_past_time(days=days_in_stage).isoformat(),
        )
        return subject

    return add_deal


@pytest.fixture
def language_model(fakes_app, environment, settings, monkeypatch):
    monkeypatch.setattr(settings, "assistant_base_url", environment.fakes_url + BASE_PATH)
    monkeypatch.setattr(settings, "assistant_model", "test-model")
    fakes_app.state.language_model = FakeLanguageModel()
    return fakes_app.state.language_model
