"""The engine that calls a self-hosted, OpenAI-compatible server."""
