import pytest
from django.conf import settings

from reliability.backup_restore import BACKUP_COMMANDS, RESTORE_COMMANDS


@pytest.mark.parametrize("commands", [BACKUP_COMMANDS, RESTORE_COMMANDS], ids=["backup", "restore"])
def test_manual_gives_the_commands_that_the_script_proves(commands):
    manual = (settings.BASE_DIR.parents[1] / "docs" / "deployment.md").read_text()

    assert f"```sh{commands}```" in manual
