from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trato.events.publishing import SEQUENCE_INFO_KEY

EVENT_SEQUENCE_HEADER = "X-Event-Sequence"


class EventSequenceMiddleware:
    """States in a header that the response includes every event up to a sequence.

    The app compares it with a cached record's sequence, so that a slow response never replaces
    what a newer event stored.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_sequence(message: Message) -> None:
            if message["type"] == "http.response.start":
                sequence = scope.get("state", {}).get("session_info", {}).get(SEQUENCE_INFO_KEY)
                if sequence is not None:
                    MutableHeaders(scope=message)[EVENT_SEQUENCE_HEADER] = str(sequence)
            await send(message)

        await self._app(scope, receive, send_with_sequence)
