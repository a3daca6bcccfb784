let pendingRequestCount = 0;

/** Marks `request` as one that can open a system permission prompt until it settles. */
export async function trackPermissionRequest<Result>(request: Promise<Result>): Promise<Result> {
  pendingRequestCount += 1;
  try {
    return await request;
  } finally {
    pendingRequestCount -= 1;
  }
}

export function isPermissionRequestPending(): boolean {
  return pendingRequestCount > 0;
}
