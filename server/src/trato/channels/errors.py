from trato.messages.models import MessageError
from trato.providers.interface import ProviderRequestError, SendRejectedError


class ChannelDisconnectedError(SendRejectedError, ProviderRequestError):
    """Fails a send or any other provider request, as a revoked token does."""

    def __init__(self) -> None:
        super().__init__(MessageError.CHANNEL_DISCONNECTED)
