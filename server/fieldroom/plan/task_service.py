from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.errors import NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.members.service import get_colleague
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.plan.models import Task
from fieldroom.plan.schemas import TaskAssigned, TaskCreate, TaskUpdate, TaskUpdated


def select_visible_tasks(member: Member) -> Select[Task]:
    statement = select(Task).filter_by(org_id=member.org_id)
    if member.has_permission(Permission.MANAGE_PLAN):
        return statement
    return statement.filter_by(assignee_id=member.user_id)


async def create_task(db: AsyncSession, member: Member, request: TaskCreate) -> Task:
    member.require_permission(Permission.MANAGE_PLAN)
    fields = request.model_dump(by_alias=False, exclude={"assignee_id"})
    task = Task(**fields, org_id=member.org_id, owner_id=member.user_id)
    await assign_task(db, member, task, request.assignee_id)
    db.add(task)
    record_activity(db, member, Action.TASK_CREATED, task.id, task.title)
    publish_task_update(db, task)
    return task


async def update_task(db: AsyncSession, member: Member, task_id: UUID, request: TaskUpdate) -> Task:
    task = await lock_visible_task(db, member, task_id)
    if request.model_fields_set != {"status"}:
        member.require_permission(Permission.MANAGE_PLAN)
    task.title = request.title or task.title
    task.status = request.status or task.status
    if "due" in request.model_fields_set:
        task.due = request.due
    if "assignee_id" in request.model_fields_set:
        await assign_task(db, member, task, request.assignee_id)
    publish_task_update(db, task)
    return task


async def delete_task(db: AsyncSession, member: Member, task_id: UUID) -> None:
    member.require_permission(Permission.MANAGE_PLAN)
    task = await lock_visible_task(db, member, task_id)
    member.require_ownership(task)
    await db.delete(task)
    record_activity(db, member, Action.TASK_DELETED, task.id, task.title)
    publish_task_update(db, task)


async def lock_visible_task(db: AsyncSession, member: Member, task_id: UUID) -> Task:
    task = await db.scalar(select_visible_tasks(member).filter_by(id=task_id).with_for_update())
    if task is None:
        raise NotFoundError("task", task_id)
    return task


async def assign_task(
    db: AsyncSession, member: Member, task: Task, assignee_id: UUID | None
) -> None:
    if assignee_id is not None and assignee_id not in (task.assignee_id, member.user_id):
        assignee = await get_colleague(db, member, assignee_id)
        audience = Audience(org_id=task.org_id, user_ids={assignee.user_id})
        publish_after_commit(db, TaskAssigned(task_id=task.id, title=task.title), audience)
    task.assignee_id = assignee_id


def publish_task_update(db: AsyncSession, task: Task) -> None:
    publish_after_commit(db, TaskUpdated(task_id=task.id), Audience(org_id=task.org_id))
