from unittest.mock import DEFAULT, Mock

from sqlalchemy.exc import OperationalError

from tests.support.sockets import open_socket, receive_close_code
from tests.support.waiting import wait_until
from trato.events import feed

DATABASE_ERROR = OperationalError(None, None, ConnectionRefusedError())


def test_feed_repeats_a_failed_read_without_another_notification(client, agent, monkeypatch):
    read_event_pages = Mock(wraps=feed.read_event_pages, side_effect=[DATABASE_ERROR, DEFAULT])
    monkeypatch.setattr(feed, "read_event_pages", read_event_pages)
    monkeypatch.setattr(feed, "POLL_INTERVAL_SECONDS", 3600)

    with open_socket(client, agent.access_token):
        assert wait_until(lambda: read_event_pages.call_count > 1)


def test_socket_asks_for_a_retry_while_the_database_is_down(client, agent, monkeypatch):
    monkeypatch.setattr("trato.events.socket.load_actor", Mock(side_effect=DATABASE_ERROR))

    with client.websocket_connect("/events/socket") as socket:
        socket.send_json({"access_token": agent.access_token})

        assert receive_close_code(socket) == feed.CLOSE_TRY_AGAIN
