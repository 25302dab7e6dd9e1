from trato.messages.models import MessageError
from trato.providers.payloads import PayloadNode

_CODES_BY_ERROR = {
    MessageError.WINDOW_CLOSED: {131047},
    MessageError.RATE_LIMITED: {4, 80007, 130429, 131056},
    MessageError.PROVIDER_UNAVAILABLE: {1, 2, 131000, 131016, 131057, 133004},
    MessageError.CHANNEL_DISCONNECTED: {0, 3, 10, 190, 131005, 133010, *range(200, 300)},
    MessageError.CHANNEL_RESTRICTED: {368, 130497, 131031, 131048},
    MessageError.PAYMENT_REQUIRED: {131042},
    MessageError.RECIPIENT_UNAVAILABLE: {130472, 131026, 131030, 131062},
    MessageError.RECIPIENT_OPTED_OUT: {131050},
    MessageError.MARKETING_LIMIT: {131049},
    MessageError.MEDIA_REJECTED: {131053},
    MessageError.TEMPLATE_REJECTED: {
        132000,
        132001,
        132005,
        132007,
        132012,
        132015,
        132016,
        132018,
    },
}


def classify_error(error: PayloadNode) -> MessageError:
    code = error.get_integer("code")
    return next(
        (reason for reason, codes in _CODES_BY_ERROR.items() if code in codes),
        MessageError.REJECTED,
    )
