/** "Karim B." gives "KB". */
export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
