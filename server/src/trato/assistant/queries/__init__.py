"""The typed, read-only queries from which both engines take every fact."""
