from celery import shared_task

from skarbik.files.services import purge_orphaned_files


@shared_task
def delete_orphaned_files() -> None:
    purge_orphaned_files()
