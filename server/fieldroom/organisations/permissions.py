"""The role table. An action without a permission is open to every member."""

from enum import StrEnum


class Role(StrEnum):
    FIELD = "field"
    ANALYST = "analyst"
    HOST = "host"
    ADMIN = "admin"


class Permission(StrEnum):
    TAG_VISIBLE_ASSETS = "assets.tag_visible"
    MANAGE_PLAN = "plan.manage"
    HOST_SESSIONS = "sessions.host"
    POST_BROADCASTS = "broadcasts.post"
    MANAGE_ALL_CONTENT = "content.manage_all"
    MANAGE_ATTRIBUTES = "attributes.manage"
    MANAGE_MEMBERS = "members.manage"
    READ_ALL_ACTIVITY = "activity.read_all"


ANALYST_PERMISSIONS = [Permission.TAG_VISIBLE_ASSETS, Permission.MANAGE_PLAN]

ROLE_PERMISSIONS: dict[Role, list[Permission]] = {
    Role.FIELD: [],
    Role.ANALYST: ANALYST_PERMISSIONS,
    Role.HOST: [*ANALYST_PERMISSIONS, Permission.HOST_SESSIONS, Permission.POST_BROADCASTS],
    Role.ADMIN: list(Permission),
}
