from contextlib import contextmanager


@contextmanager
def open_socket(client, access_token):
    """Yield an authenticated socket, after its first frame."""
    with client.websocket_connect("/events/socket") as socket:
        socket.send_json({"access_token": access_token})
        socket.receive_json()
        yield socket


def receive_events_through(socket, event_type):
    """Return the events received until one of `event_type` has arrived."""
    events = []
    while event_type not in [event["type"] for event in events]:
        events += socket.receive_json()["items"]
    return events


def receive_close_code(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        pass
    return message["code"]
