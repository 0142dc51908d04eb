function isSameEntitlement(first, second) {
  return (
    first.state === second.state && Date.parse(first.expiresAt) === Date.parse(second.expiresAt)
  );
}

/** Returns the server's entitlement, after reporting any renewal or expiry from the store. */
export async function fetchEntitlement({api, billing}) {
  const serverEntitlement = await api.get('/entitlement');
  try {
    const storeEntitlement = await billing.getEntitlement();
    if (storeEntitlement.receipt && !isSameEntitlement(storeEntitlement, serverEntitlement)) {
      return await api.put('/entitlement', {body: storeEntitlement});
    }
  } catch {
    // The store is unavailable or its receipt belongs to another account: the server's copy holds.
  }
  return serverEntitlement;
}
