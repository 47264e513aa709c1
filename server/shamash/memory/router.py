from uuid import UUID

from fastapi import APIRouter

from shamash.auth.dependencies import CurrentUser
from shamash.core.dependencies import DatabaseSession
from shamash.memory.schemas import Fact, FactCreation, FactList, FactUpdate
from shamash.memory.service import add_manual_fact, load_facts, load_owned_fact, reset_memory

router = APIRouter(tags=["memory"])


@router.get("/memory")
async def list_facts(user: CurrentUser, session: DatabaseSession) -> FactList:
    return FactList.model_validate({"items": await load_facts(session, user.id)})


@router.post("/memory")
async def create_fact(body: FactCreation, user: CurrentUser, session: DatabaseSession) -> Fact:
    """Add a fact. A repeated id or text returns the stored fact instead of a second one."""
    return Fact.model_validate(await add_manual_fact(session, user.id, body.id, body.text))


@router.delete("/memory", status_code=204)
async def delete_all_facts(user: CurrentUser, session: DatabaseSession) -> None:
    """Delete every fact, and discard the results of extractions that are queued or running."""
    await reset_memory(session, user.id)


@router.patch("/memory/{fact_id}")
async def update_fact(
    fact_id: UUID, body: FactUpdate, user: CurrentUser, session: DatabaseSession
) -> Fact:
    """Change a fact's text. It becomes a manual fact, which the limit never removes."""
    fact = await load_owned_fact(session, user.id, fact_id)
    fact.text = body.text
    fact.origin = "manual"
    return Fact.model_validate(fact)


@router.delete("/memory/{fact_id}", status_code=204)
async def delete_fact(fact_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await session.delete(await load_owned_fact(session, user.id, fact_id))
