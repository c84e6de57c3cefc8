import { Avatar } from '@/components/tile';

export function ClassAvatar({ label }: { label: string }) {
  return <Avatar name={label} text={[...label].slice(0, 3).join('').trim()} tone="success" />;
}
