from trato.worker import create_worker


class InlineWorker:
    """Takes tasks from the real Redis queue and runs them in the calling thread."""

    def __init__(self, runtime):
        self._celery = create_worker(runtime)

    def run_queued_tasks(self):
        while task_message := self._pop_task_message():
            self._celery.tasks[task_message.headers["task"]](*task_message.decode()[0])

    def run_periodic_task(self, name):
        self._celery.tasks[name]()
        self.run_queued_tasks()

    def discard_queued_tasks(self):
        while self._pop_task_message():
            pass

    def _pop_task_message(self):
        with self._celery.connection_or_acquire() as connection:
            queue_name = self._celery.conf.task_default_queue
            return connection.default_channel.basic_get(queue_name, no_ack=True)
