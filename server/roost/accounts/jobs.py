from roost.context import AppContext


async def revoke_apple_token(context: AppContext, encrypted_refresh_token: str) -> None:
    refresh_token = context.token_cipher.decrypt_token(encrypted_refresh_token)
    await context.providers.apple_identity.revoke_token(refresh_token)
