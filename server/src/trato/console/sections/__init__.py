"""The console's pages. Each module has a `router`, and calls the same services as the API."""
