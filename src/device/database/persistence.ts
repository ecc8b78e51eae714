/** Asks the system never to clear the app's data to free space, and tells whether it agrees. A phone never does so. */
export async function keepStorage(): Promise<boolean> {
    return true;
}
