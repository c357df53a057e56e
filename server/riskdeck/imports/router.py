import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import APIRouter, Depends, Form

from riskdeck.accounts.dependencies import get_current_user
from riskdeck.body_limit import MAX_UPLOAD_SIZE, MULTIPART_OVERHEAD_SIZE, UPLOAD_TOO_LARGE_DETAIL
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.imports import service
from riskdeck.imports.schemas import ImportInput, ImportPreview

router = APIRouter(tags=["libraries"])

# A small pool of its own bounds the memory that simultaneous imports take.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="import")


@router.post(
    "/libraries/import",
    dependencies=[Depends(get_current_user)],
    # The default refuses pasted text over 1 MB without naming a limit. The body limit names one.
    form_limits={"max_part_size": MAX_UPLOAD_SIZE + MULTIPART_OVERHEAD_SIZE},
)
async def preview_import(
    body: Annotated[ImportInput, Form(media_type="multipart/form-data")], session: DatabaseSession
) -> ImportPreview:
    # Returns the connection that authentication used to the pool, for as long as parsing takes.
    await session.commit()
    loop = asyncio.get_running_loop()
    if body.file is None:
        return await loop.run_in_executor(executor, service.preview_text, body.text or "", body)
    if body.text:
        raise ApiError(ErrorCode.INVALID_INPUT, "Import either a file or pasted text, not both")
    content = await body.file.read()
    if len(content) > MAX_UPLOAD_SIZE:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, UPLOAD_TOO_LARGE_DETAIL)
    filename = body.file.filename or ""
    return await loop.run_in_executor(executor, service.preview_file, content, filename, body)
