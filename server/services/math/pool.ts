export async function warmMath(): Promise<void> {}

export async function stopMath(): Promise<void> {}
