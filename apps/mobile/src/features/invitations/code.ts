import { formatWithMask, type Mask } from 'react-native-mask-input';

export const CODE_LENGTH = 8;

const CODE_MASK: Mask = [...'XXXX-XXXX'].map((character) =>
  character === 'X' ? /[A-Z0-9]/ : character,
);

/** Takes a code in any letter case, or a pasted invitation link. */
export function extractCode(text: string): string {
  const code = text.split('code=').at(-1) ?? '';
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function formatCode(text: string): string {
  return formatWithMask({ text: extractCode(text), mask: CODE_MASK }).masked;
}

export function getInvitationLink(code: string): string {
  return `skarbik://join?code=${code}`;
}
