/** An installed app already has its files on the device. */
export async function keepAppFiles(): Promise<void> {}
