from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils.translation import gettext as _

from skarbik.classes.models import Membership
from skarbik.common.errors import InvalidInputError
from skarbik.files.models import MAX_ATTACHMENT_COUNT, OwnerType, StoredFile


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
