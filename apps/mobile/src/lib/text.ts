/** Join the parts of a row's subtitle, skipping those that do not apply. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function getInitials(name: string): string {
  const letters = name.split(' ').map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

/** Lower-case `text` and drop its diacritics, for matching what users type. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ł', 'l')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
