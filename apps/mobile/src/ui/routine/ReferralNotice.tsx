import { PURGE_LABELS, type SkinReferral } from '@skingrade/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Notice } from '../Notice';
import { formatDay } from './routine-format';

export function ReferralNotice({
  referral,
  children,
}: {
  referral: SkinReferral | null;
  children?: ReactNode;
}) {
  return (
    referral && (
      <Notice
        tone="bad"
        icon={Stethoscope}
        title={PURGE_LABELS.referral}
        text={`${formatDay(referral.date)}: ${referral.reason} SkinGrade cannot tell what is causing it.`}
      >
        {children}
      </Notice>
    )
  );
}
