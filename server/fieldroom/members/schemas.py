from fieldroom.core.schemas import ApiModel
from fieldroom.organisations.permissions import Role


class RoleUpdate(ApiModel):
    role: Role
