/** For a user's text outside JSON. PostgreSQL can't hold the character NUL, nor search for it. */
export function storableText(text: string): string {
  return text.replaceAll('\0', '\uFFFD');
}
