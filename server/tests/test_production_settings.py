import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from dev.environment import DEFAULTS


def run_deploy_check(*, missing_variable=None):
    environment = {
        **DEFAULTS,
        "PATH": os.environ["PATH"],
        "SECRET_KEY": secrets.token_urlsafe(50),
        # The check must need no database.
        "DATABASE_URL": "postgres://localhost:5432/trato_missing",
    }
    environment.pop(missing_variable, None)
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deploy_check():
    result = run_deploy_check()

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL", "EMAIL_URL"])
def test_production_refuses_to_start_without_a_secret(variable):
    assert f"Set the {variable} environment" in run_deploy_check(missing_variable=variable).stderr
