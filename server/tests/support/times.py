from datetime import timedelta

from trato.core.clock import get_current_time


def get_past_time(**duration):
    return get_current_time().replace(microsecond=0) - timedelta(**duration)
