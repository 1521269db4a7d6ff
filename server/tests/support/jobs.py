from fieldroom.core.domains import import_domain_modules
from fieldroom.core.jobs import Job


class JobQueue:
    """Holds enqueued jobs until the test runs them, in place of the broker and the worker."""

    def __init__(self):
        self.calls = []

    def add_call(self, task, args, kwargs):
        self.calls.append((task, args, kwargs))

    async def run_jobs(self, queue=None):
        """Run the jobs of `queue`, or of every queue, including the jobs that they enqueue."""
        jobs_by_name = {
            value.task.name: value
            for module in import_domain_modules("tasks")
            for value in vars(module).values()
            if isinstance(value, Job)
        }
        while calls := [call for call in self.calls if queue in (None, call[0].queue)]:
            task, args, kwargs = calls[0]
            self.calls.remove(calls[0])
            await jobs_by_name[task.name].run(*args, **kwargs)
