import pytest


@pytest.fixture
def age_challenge(run_sql):
    statement = "UPDATE challenge SET sent_at = sent_at - make_interval(secs => %s) WHERE id = %s"
    return lambda challenge_id, seconds: run_sql(statement, [seconds, challenge_id])
