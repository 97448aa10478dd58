import type { Letter } from '@skingrade/core';
import { dotted, formatDate } from '../format';
import { GradeBadge } from './GradeBadge';
import { Row } from '../Row';

interface Props {
  title: string;
  brand: string;
  letter: Letter;
  gradedAt: string;
  onPress: () => void;
}

export function ReportRow({ title, brand, letter, gradedAt, onPress }: Props) {
  return (
    <Row
      leading={<GradeBadge letter={letter} />}
      title={title}
      detail={dotted(brand, formatDate(new Date(gradedAt)))}
      onPress={onPress}
    />
  );
}
