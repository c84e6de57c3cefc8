from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile, File
from django.db import transaction
from django.db.models import Q, Sum
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.body_limit import MEGABYTE
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import check_ids_unused
from skarbik.files.models import MAX_ATTACHMENT_COUNT, OwnerType, StoredFile
from skarbik.files.uploads import FileContent, InvalidFileError, build_file_name, sanitize_upload

UNOWNED_FILE_LIFETIME = timedelta(days=1)


@transaction.atomic
def store_file(stored_file: StoredFile, content: FileContent) -> StoredFile:
    """Insert the unsaved `stored_file` and write `content` to the storage."""
    stored_file.mime = content.mime
    stored_file.size_bytes = len(content.data)
    # The row comes first, so that a refused insert leaves nothing in the storage.
    stored_file.save(force_insert=True)
    path = f"{stored_file.school_class_id}/{stored_file.id}"
    stored_file.content.save(path, ContentFile(content.data), save=False)
    if content.thumbnail:
        stored_file.thumbnail.save(f"{path}-thumbnail", ContentFile(content.thumbnail), save=False)
    stored_file.save(update_fields=["content", "thumbnail"])
    return stored_file


def check_storage_quota(*, class_id: UUID, added_size: int) -> None:
    files = StoredFile.objects.filter(school_class_id=class_id)
    used_size = files.aggregate(size=Sum("size_bytes", default=0))["size"]
    if used_size + added_size > settings.CLASS_STORAGE_QUOTA_MB * MEGABYTE:
        message = _(
            "This file does not fit in the class's %(limit)d MB of storage. Remove attachments "
            "that are no longer needed. Their space is freed within a day."
        ) % {"limit": settings.CLASS_STORAGE_QUOTA_MB}
        raise InvalidFileError("storage_quota_exceeded", message)


def upload_file(*, membership: Membership, id: UUID, file: "File[bytes]") -> StoredFile:
    """Store `file` with no owner. A retry with the same `id` returns the first upload."""
    # Decoding a photo takes a while, so it happens before the class is locked.
    content = sanitize_upload(file)
    with transaction.atomic():
        class_id = lock_class(membership.school_class_id).id
        own_uploads = StoredFile.objects.filter(
            school_class_id=class_id, uploaded_by_id=membership.user_id
        )
        if first_upload := own_uploads.filter(id=id).first():
            return first_upload
        check_ids_unused(StoredFile, [id])
        check_storage_quota(class_id=class_id, added_size=len(content.data))
        stored_file = StoredFile(
            id=id,
            school_class_id=class_id,
            uploaded_by_id=membership.user_id,
            name=build_file_name(file.name or "", content.mime),
        )
        return store_file(stored_file, content)


@transaction.atomic
def set_attachments(
    *, membership: Membership, owner_type: OwnerType, owner_id: UUID, file_keys: Sequence[UUID]
) -> None:
    """Make `file_keys` the owner's attachments, in that order. Pass none when deleting the owner.

    Each key is one of the owner's current attachments or an unowned upload of `membership`.
    """
    unique_keys = list(dict.fromkeys(file_keys))
    if len(unique_keys) > MAX_ATTACHMENT_COUNT:
        message = _("You can attach up to %(limit)d files.") % {"limit": MAX_ATTACHMENT_COUNT}
        raise InvalidInputError("too_many_attachments", message, field="file_keys")

    class_files = StoredFile.objects.filter(school_class_id=membership.school_class_id)
    is_attached = Q(owner_type=owner_type, owner_id=owner_id)
    is_own_upload = Q(owner_id=None, uploaded_by_id=membership.user_id)
    # The row locks keep `delete_orphaned_files` away from an upload that is getting its owner.
    files = class_files.filter(is_attached | is_own_upload).select_for_update().in_bulk(unique_keys)

    for index, key in enumerate(unique_keys):
        if key not in files:
            message = _("An attachment is no longer available. Add it again.")
            raise InvalidInputError("unknown_file", message, field="file_keys")
        files[key].owner_type = owner_type
        files[key].owner_id = owner_id
        files[key].index = index

    class_files.filter(is_attached).exclude(id__in=unique_keys).update(owner_type="", owner_id=None)
    StoredFile.objects.bulk_update(files.values(), ["owner_type", "owner_id", "index"])


def purge_orphaned_files() -> None:
    """Delete the files of deleted classes, and unowned ones older than UNOWNED_FILE_LIFETIME."""
    is_expired = Q(owner_id=None, created_at__lt=timezone.now() - UNOWNED_FILE_LIFETIME)
    orphans = StoredFile.objects.filter(is_expired | Q(school_class=None))
    for key in list(orphans.values_list("id", flat=True)):
        with transaction.atomic():
            # Rechecked under the lock, since an upload may have got its owner meanwhile.
            if orphan := orphans.select_for_update().filter(id=key).first():
                # The row goes last, so that the next run repeats a failed storage call.
                orphan.content.delete(save=False)
                orphan.thumbnail.delete(save=False)
                orphan.delete()
