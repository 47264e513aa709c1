from shamash.auth.email_codes import CODE_LIFETIME, delete_expired_codes
from shamash.core.celery import celery_app
from shamash.core.runtime import run_async


@celery_app.task  # type: ignore[untyped-decorator]
def purge_email_codes() -> None:
    run_async(delete_expired_codes())


celery_app.add_periodic_task(CODE_LIFETIME, purge_email_codes.s())
