"""Errors whose message is pt-BR text that the console shows to the user."""


class UnreadableFileError(Exception):
    """No row of the file can be imported."""


class RejectedRowError(Exception):
    """One row cannot be imported."""
