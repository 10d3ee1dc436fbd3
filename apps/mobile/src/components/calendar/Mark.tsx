import type { ReactNode } from 'react';
import { Icon } from '../Icon';

export const MARK_KINDS = ['dose', 'symptoms', 'appointment'] as const;

const SHAPES = {
  dose: { name: 'ellipse', tone: 'strong', size: 11 },
  symptoms: { name: 'triangle', tone: 'caution', size: 10 },
  appointment: { name: 'medkit', tone: 'text', size: 13 },
} as const;

export function Mark({ kind }: { kind: (typeof MARK_KINDS)[number] }): ReactNode {
  return <Icon {...SHAPES[kind]} />;
}
