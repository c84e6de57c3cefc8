import { find } from 'linkifyjs';

/** Without a prefix, a missing space after a full stop would read as a domain. */
const WEB_ADDRESS_PREFIX = /^(https?:\/\/|www\.)/i;

export interface TextPart {
  text: string;
  url?: string;
}

/** Split `text` into plain parts and web addresses. Other URL schemes stay plain. */
export function splitLinks(text: string): TextPart[] {
  const links = find(text, 'url', { defaultProtocol: 'https' }).filter(({ value }) =>
    WEB_ADDRESS_PREFIX.test(value),
  );
  const parts = links.flatMap(({ start, value, href }, index) => [
    { text: text.slice(links[index - 1]?.end ?? 0, start) },
    { text: value, url: href },
  ]);
  return [...parts, { text: text.slice(links.at(-1)?.end ?? 0) }].filter((part) => part.text);
}
