"""Development tooling: entry points, seed data, test logins and fakes. No release contains it."""
