import pytest


@pytest.fixture
def templates(worker, agent):
    """The approved sample templates after a first sync, by name."""
    worker.run_periodic_task("message_templates.enqueue_due")
    return {item["name"]: item for item in agent.list_items("/templates")}
