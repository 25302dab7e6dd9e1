from trato.messages.models import MessageError
from trato.providers.payloads import PayloadNode

_SUBCODES_BY_ERROR = {
    MessageError.WINDOW_CLOSED: {2018278, 2534022, 2018065},
    MessageError.RECIPIENT_UNAVAILABLE: {1545041, 2018108, 2018001},
    MessageError.CHANNEL_RESTRICTED: {1893063},
    MessageError.CONTROLLED_BY_ANOTHER_APP: {2018300},
    MessageError.MEDIA_REJECTED: {2018047, 2018109},
}
_CODES_BY_ERROR = {
    MessageError.RATE_LIMITED: {4, 17, 32, 613},
    MessageError.PROVIDER_UNAVAILABLE: {2},
    MessageError.RECIPIENT_UNAVAILABLE: {551},
    MessageError.CHANNEL_DISCONNECTED: {3, 10, 190, *range(200, 300)},
}


def classify_error(error: PayloadNode) -> MessageError:
    for key, table in (("error_subcode", _SUBCODES_BY_ERROR), ("code", _CODES_BY_ERROR)):
        for reason, values in table.items():
            if error.get_integer(key) in values:
                return reason
    return MessageError.REJECTED
