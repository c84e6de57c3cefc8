"""Streams stored files. Under ASGI, Django's `FileResponse` reads a whole file into memory."""

from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.db import connections
from django.db.models.fields.files import FieldFile
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

CHUNK_SIZE = 256 * 1024
CACHE_MAX_AGE_SECONDS = 5 * 60


async def read_chunks(file: "File[bytes]") -> AsyncIterator[bytes]:
    with file:
        # A slow download must not keep the request's connection out of the pool.
        await sync_to_async(connections.close_all)()
        while chunk := await sync_to_async(file.read)(CHUNK_SIZE):
            yield chunk


def stream_file(field_file: FieldFile, *, mime: str, name: str) -> StreamingHttpResponse:
    # Opened before the status is sent, so that a storage failure answers 500. The open file knows
    # its size, whereas `FieldFile.size` would build an S3 client for each request's thread.
    file = field_file.storage.open(str(field_file.name))
    headers = {
        "Content-Length": file.size,
        "Content-Disposition": content_disposition_header(as_attachment=True, filename=name),
        "Cache-Control": f"private, max-age={CACHE_MAX_AGE_SECONDS}",
        "Vary": "Authorization",
    }
    return StreamingHttpResponse(read_chunks(file), content_type=mime, headers=headers)
