"""Stand-ins for outside services, and endpoints for tests. Each module exports a `router`."""
