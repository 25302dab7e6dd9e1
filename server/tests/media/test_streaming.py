"""Transfers over a real socket, because the test client buffers whole bodies."""

from contextlib import closing
from http.client import HTTPConnection

import pytest

from dev.storage import find_free_port
from tests.support.media_files import upload_file
from tests.support.servers import serve_app
from trato.app import create_app
from trato.media.files import MAX_FILE_BYTES


@pytest.fixture(scope="module")
def server_config(settings):
    with serve_app(create_app(settings), find_free_port()) as config:
        yield config


@pytest.fixture
def connection(server_config):
    with closing(HTTPConnection("127.0.0.1", server_config.port, timeout=30)) as connection:
        yield connection


def send_upload_headers(connection, access_token, content_length):
    headers = {
        "Authorization": f"Bearer {access_token}",
        "Content-Type": "multipart/form-data; boundary=b",
        "Content-Length": content_length,
        # Uvicorn answers "100 Continue" when the application first reads the body.
        "Expect": "100-continue",
    }
    connection.request("POST", "/media", headers=headers)
    with connection.sock.makefile("rb") as response:
        return int(response.readline().split()[1])


def count_database_connections(server_config):
    return server_config.app.state.runtime.engine.pool.checkedout()


def test_invalid_token_is_refused_before_the_body_is_read(connection):
    assert send_upload_headers(connection, "invalid", 1000) == 401


def test_oversized_upload_is_refused_before_the_body_is_read(connection, agent):
    assert send_upload_headers(connection, agent.access_token, 2 * MAX_FILE_BYTES) == 413


def test_stalled_upload_holds_no_database_connection(connection, agent, server_config):
    assert send_upload_headers(connection, agent.access_token, MAX_FILE_BYTES) == 100
    assert count_database_connections(server_config) == 0


def test_stalled_download_holds_no_database_connection(connection, agent, server_config):
    url = upload_file(agent, bytes(30_000_000))["url"]

    connection.request("GET", url, headers={"Authorization": f"Bearer {agent.access_token}"})

    assert connection.getresponse().status == 200
    assert count_database_connections(server_config) == 0
