"""A PostgreSQL cluster of a test's own, which it may crash."""

import os
import shutil
import subprocess
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psutil

from tests.support.ports import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


def run_postgres_program(name, *arguments, user=None):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    command = [Path(directory) / name, *arguments]
    result = subprocess.run(command, user=user, cwd="/", capture_output=True, text=True)
    assert result.returncode == 0, result.stderr
    return result.stdout


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://foredue@127.0.0.1:{self.port}/postgres"

    def run_pg_ctl(self, *arguments):
        run_postgres_program("pg_ctl", "-D", self.directory, *arguments, user=CLUSTER_USER)

    def start(self):
        options = f"-p {self.port} -h 127.0.0.1 -k {self.directory}"
        self.run_pg_ctl("start", "-o", options, "-l", self.directory / "server.log")

    @contextmanager
    def freeze(self):
        """Suspend the cluster's processes, which keeps their connections open."""
        pid_text = (self.directory / "postmaster.pid").read_text().splitlines()[0]
        postmaster = psutil.Process(int(pid_text))
        with ExitStack() as stack:
            postmaster.suspend()
            stack.callback(postmaster.resume)
            for process in postmaster.children():
                process.suspend()
                stack.callback(process.resume)
            yield

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_pg_ctl("stop", "-m", "immediate")


@contextmanager
def run_cluster():
    with tempfile.TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        options = ["-U", "foredue", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"]
        run_postgres_program("initdb", "-D", directory, *options, user=CLUSTER_USER)
        cluster = Cluster(Path(directory))
        cluster.start()
        try:
            yield cluster
        finally:
            if (cluster.directory / "postmaster.pid").exists():
                cluster.crash()
