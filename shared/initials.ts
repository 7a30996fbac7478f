/** "Karim B." gives "KB". A word with no letter, such as an emoji, has no initial. */
export function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).flatMap((word) => /\p{Letter}/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || '?';
}
