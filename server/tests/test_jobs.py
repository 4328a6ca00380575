import asyncio

from sqlmodel import text

from foredue.jobs import scheduler


async def test_job_is_skipped_while_another_worker_runs_it(api, app, settings):
    has_started, may_finish = asyncio.Event(), asyncio.Event()
    run_count = 0

    async def slow_job(db, settings):
        nonlocal run_count
        run_count += 1
        has_started.set()
        await may_finish.wait()

    first_run = asyncio.create_task(
        scheduler.run_job(slow_job, app.state.session_factory, settings)
    )
    await has_started.wait()
    await scheduler.run_job(slow_job, app.state.session_factory, settings)
    may_finish.set()
    await first_run

    assert run_count == 1


async def test_failed_job_is_logged_and_releases_its_lock(api, app, settings, caplog):
    async def failing_job(db, settings):
        await db.exec(text("SELECT 1 / 0"))

    for _ in range(2):
        await scheduler.run_job(failing_job, app.state.session_factory, settings)

    assert caplog.text.count("Job failing_job failed: DivisionByZero") == 2
