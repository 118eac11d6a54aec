export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}
