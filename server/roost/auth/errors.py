from roost.core.errors import UnauthorizedError


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"
