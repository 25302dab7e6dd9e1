import threading
import time
from concurrent.futures import ThreadPoolExecutor


def wait_until(predicate, timeout_seconds=30):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate is false after {timeout_seconds} s"
        time.sleep(0.02)
    return result


def run_concurrently(functions):
    """Start every function at the same moment, each in a thread; return the results in order."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
