from trato.channels.models import ChannelType
from trato.providers import messenger, webchat, whatsapp
from trato.providers.interface import ChannelProvider

_PROVIDERS: dict[ChannelType, ChannelProvider] = {
    ChannelType.WHATSAPP: whatsapp,
    ChannelType.INSTAGRAM: messenger,
    ChannelType.MESSENGER: messenger,
    ChannelType.WEBCHAT: webchat,
}


def get_provider(channel_type: ChannelType) -> ChannelProvider:
    return _PROVIDERS[channel_type]
