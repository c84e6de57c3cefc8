"""Prints the incoming transfers of a bank statement as JSON. It needs no database."""

import argparse
import json
import sys
from dataclasses import asdict
from pathlib import Path

import django
from django.conf import settings

from skarbik.common.body_limit import MAX_STATEMENT_SIZE
from skarbik.statements.reader.errors import StatementError
from skarbik.statements.reader.statement import read_statement


def main() -> None:
    parser = argparse.ArgumentParser(prog="statement:parse", description=__doc__)
    parser.add_argument("file", type=Path, help="absolute path of a CSV or XLSX export")
    path = parser.parse_args().file

    # The reader's messages go through Django's translation, which needs settings.
    settings.configure(USE_I18N=False)
    django.setup()
    try:
        with path.open("rb") as file:
            statement = read_statement(file.read(MAX_STATEMENT_SIZE + 1))
    except OSError as error:
        sys.exit(f"{path}: {error.strerror}")
    except StatementError as error:
        sys.exit(f"{path}: {error.message}")

    transfers = [asdict(transfer) for transfer in statement.transfers]
    output = json.dumps(transfers, default=str, ensure_ascii=False, indent=2)
    # JSON is UTF-8 whatever the locale.
    sys.stdout.buffer.write(f"{output}\n".encode())


if __name__ == "__main__":
    main()
