"""The production API and worker, as real processes."""

import json

import httpx
import pytest
from sqlalchemy import text
from websockets import CloseCode, ConnectionClosedError
from websockets.sync.client import connect

from dev.production_stack import build_production_variables, run_production_stack
from dev.webhook_payloads import build_text_webhook, sign_webhook
from tests.support.waiting import wait_until

CONFIDENTIAL_TEXT = "confidential-value"


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "log.jsonl"


@pytest.fixture(scope="module")
def api(environment, log_path):
    with (
        log_path.open("a") as log_file,
        run_production_stack(environment, build_production_variables(environment), log_file),
        httpx.Client(base_url=environment.api_url, timeout=30) as client,
    ):
        yield client


@pytest.fixture
def failing_message_insert(runtime):
    """Make PostgreSQL raise an error whose detail quotes the row."""
    with runtime.engine.begin() as connection:
        connection.execute(text("ALTER TABLE messages ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    with runtime.engine.begin() as connection:
        connection.execute(text("ALTER TABLE messages DROP CONSTRAINT always_fails"))


def post_text_webhook(api, tenant):
    body, headers = sign_webhook(build_text_webhook(tenant.whatsapp.external_id, CONFIDENTIAL_TEXT))
    return api.post("/webhooks/meta", content=body, headers=headers)


def wait_for_log_record(log_path, **expected_fields):
    """Return the first record with `expected_fields`. Every complete line must be JSON."""

    def find_record():
        records = [json.loads(line) for line in log_path.read_text().split("\n")[:-1]]
        return next((item for item in records if expected_fields.items() <= item.items()), None)

    return wait_until(find_record)


def test_worker_processes_a_webhook(api, tenant, agent):
    post_text_webhook(api, tenant)

    [conversation] = wait_until(lambda: agent.list_items("/conversations"))

    assert conversation["snippet"] == CONFIDENTIAL_TEXT


def test_task_log_carries_the_id_of_the_request(api, log_path, tenant):
    request_id = post_text_webhook(api, tenant).headers["X-Request-ID"]

    assert wait_for_log_record(log_path, request_id=request_id, task="webhooks.process")


def test_log_holds_no_query_string(api, log_path, environment):
    with connect(f"ws://localhost:{environment.api_port}/events/socket?a={CONFIDENTIAL_TEXT}"):
        response = api.get("/account/invitation", params={"token": CONFIDENTIAL_TEXT})

    record = wait_for_log_record(log_path, request_id=response.headers["X-Request-ID"])

    assert (record["path"], record["status"]) == ("/account/invitation", 410)
    assert CONFIDENTIAL_TEXT not in log_path.read_text()


@pytest.mark.usefixtures("failing_message_insert")
def test_logged_exception_holds_no_message_text(api, log_path, tenant):
    request_id = post_text_webhook(api, tenant).headers["X-Request-ID"]

    record = wait_for_log_record(log_path, request_id=request_id, level="error")

    assert record["exception"][-1]["constraint"] == "always_fails"
    assert CONFIDENTIAL_TEXT not in log_path.read_text()


def test_oversized_frame_closes_the_socket(api, environment):
    with connect(f"ws://localhost:{environment.api_port}/events/socket") as socket:
        socket.send("x" * (16 * 1024 + 1))

        with pytest.raises(ConnectionClosedError) as closure:
            socket.recv()

    assert closure.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG
