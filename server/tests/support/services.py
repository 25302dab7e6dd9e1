from dev.accounts import create_actor


def call_service(runtime, user, function, *arguments):
    """Run `function(session, actor, *arguments)` in its own transaction, as `user`."""
    with runtime.sessions.begin() as session:
        return function(session, create_actor(session, user), *arguments)
