from collections.abc import Iterator

import pytest

from community.models import Identity
from tests.integration.deployment import Deployment, run_deployment
from tests.processes import delete_redis_keys, wait_until


@pytest.fixture(autouse=True)
def use_committed_database(transactional_db) -> None:
    """The server processes see only committed rows."""


@pytest.fixture(scope="session")
def shared_deployment(django_db_setup, tmp_path_factory) -> Iterator[Deployment]:
    with run_deployment(tmp_path_factory.mktemp("deployment")) as running_deployment:
        yield running_deployment
    delete_redis_keys(running_deployment.environment)


@pytest.fixture
def deployment(shared_deployment) -> Iterator[Deployment]:
    yield shared_deployment
    # A running purge task would deadlock with the TRUNCATE that ends the test.
    wait_until(lambda: not Identity.objects.filter(is_active=False).exists())
